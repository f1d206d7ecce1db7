import { CustomScheduleSheet } from './CustomScheduleSheet';
import { ScheduleSheet } from './ScheduleSheet';
import { listScheduleChoices, listUndatedChoices, markUndated } from '../../budget/scheduleChoices';
import type { Schedule } from '../../types/schedule';
import { usePresent } from '../common/OverlayHost';

/**
 * Returns a function that offers schedules for the anchor date of `current`. It resolves to the
 * chosen one, whose anchor can differ, or to `undefined` if the sheet is closed.
 */
export function useSchedulePicker() {
  const present = usePresent();
  return async (
    current: Schedule,
    choices = listScheduleChoices(current.anchorDate),
  ): Promise<Schedule | undefined> => {
    const choice = await present<Schedule | 'custom'>((close) => (
      <ScheduleSheet current={current} choices={choices} onClose={close} />
    ));
    if (choice !== 'custom') return choice;
    return present<Schedule>((close) => <CustomScheduleSheet current={current} onClose={close} />);
  };
}

/** Like `useSchedulePicker`, for a form without a date: no choice is worded from the anchor. */
export function useUndatedSchedulePicker() {
  const pickSchedule = useSchedulePicker();
  return async (current: Schedule): Promise<Schedule | undefined> => {
    const schedule = await pickSchedule(current, listUndatedChoices(current.anchorDate));
    return schedule && markUndated(schedule);
  };
}
