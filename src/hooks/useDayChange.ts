import { useCallback, useEffect } from 'react';

import { useRootDispatch } from './store';
import { useOnResume } from './useOnResume';
import { useServices } from './useServices';
import { getLocalDay } from '../budget/calendar';
import { dayBegan } from '../store/slices/sessionSlice';

const MINUTE_MS = 60_000;

/** Moves today on. Looking on each full minute also catches a changed clock or time zone. */
export function useDayChange(): void {
  const { clock } = useServices();
  const dispatch = useRootDispatch();
  const readClock = useCallback(
    () => dispatch(dayBegan(getLocalDay(clock.now()))),
    [clock, dispatch],
  );

  useOnResume(readClock);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const tick = () => {
      readClock();
      timer = setTimeout(tick, MINUTE_MS - (clock.now().getTime() % MINUTE_MS));
    };
    tick();
    return () => clearTimeout(timer);
  }, [clock, readClock]);
}
