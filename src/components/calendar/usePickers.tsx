import { DayGrid } from './DayGrid';
import { HourGrid } from './HourGrid';
import { MonthGrid, type MonthRange } from './MonthGrid';
import type { Day, Month } from '../../types/calendar';
import { usePresent } from '../common/OverlayHost';
import { Sheet } from '../common/Sheet';

/** Sheets to pick a day, a month or an hour in. Closing one picks nothing. */
export function usePickers() {
  const present = usePresent();
  return {
    pickDay: (title: string, value: Day, min?: Day, max?: Day) =>
      present<Day>((close) => (
        <Sheet title={title} onClose={close}>
          <DayGrid value={value} min={min} max={max} onPick={close} />
        </Sheet>
      )),
    pickMonth: (title: string, value: Month | undefined, range?: MonthRange) =>
      present<Month>((close) => (
        <Sheet title={title} onClose={close}>
          <MonthGrid value={value} {...range} onPick={close} />
        </Sheet>
      )),
    pickHour: (title: string, value: number) =>
      present<number>((close) => (
        <Sheet title={title} onClose={close}>
          <HourGrid label={title} value={value} onPick={close} />
        </Sheet>
      )),
  };
}
