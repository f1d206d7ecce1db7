import { removeStep } from './steps';
import type { TermsEdit } from './termsEdit';
import type { Day } from '../../types/calendar';
import type { RecurringItem } from '../../types/item';
import { listHistorySteps } from '../historySteps';
import { isSameFrequency } from '../interval';

/**
 * Returns the item that `edit` applies to. The editor shows the plan that runs now, so another
 * frequency replaces the changes of frequency that have not begun. Keeping both would bill twice.
 */
export function removeSupersededPlans(
  item: RecurringItem,
  { shown, schedule }: TermsEdit,
  today: Day,
): RecurringItem {
  if (!schedule || isSameFrequency(shown.schedule, schedule)) return item;
  return listHistorySteps(item)
    .filter(({ name, startsFrequency }) => name === 'schedules' && startsFrequency)
    .filter(({ from, first }) => from > shown.key && first.scheduledDate > today)
    .reduce(removeStep, item);
}
