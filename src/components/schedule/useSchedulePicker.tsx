import { CustomScheduleSheet } from './CustomScheduleSheet';
import { ScheduleSheet } from './ScheduleSheet';
import type { Schedule } from '../../types/schedule';
import { usePresent } from '../common/OverlayHost';

/**
 * Returns a function that offers schedules for the anchor date of `current`. It resolves to the
 * chosen one, whose anchor can differ, or to `undefined` if the sheet is closed.
 */
export function useSchedulePicker() {
  const present = usePresent();
  return async (current: Schedule): Promise<Schedule | undefined> => {
    const choice = await present<Schedule | 'custom'>((close) => (
      <ScheduleSheet current={current} onClose={close} />
    ));
    if (choice !== 'custom') return choice;
    return present<Schedule>((close) => <CustomScheduleSheet current={current} onClose={close} />);
  };
}
