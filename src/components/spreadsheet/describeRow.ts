import type { TFunction } from 'i18next';

import { getMonth } from '../../budget/calendar';
import { canSpread, isOneOff } from '../../budget/interval';
import { findEndDate } from '../../budget/terms';
import { isDayKnown } from '../../services/spreadsheet/buildSchedule';
import { truncateName } from '../../services/spreadsheet/cells/text';
import type { ItemDraft } from '../../services/spreadsheet/draft';
import type { ImportTarget, PreviewRow } from '../../services/spreadsheet/preview';
import type { RecurringItem } from '../../types/item';
import type { Table } from '../../types/spreadsheet';

const MAX_QUOTE_LENGTH = 40;

export const shortenCell = (cell: string) =>
  truncateName(cell.slice(0, 2 * MAX_QUOTE_LENGTH).replace(/\s+/g, ' '), MAX_QUOTE_LENGTH);

/** "Rent, Water, 3 more" */
export function joinNames(t: TFunction, names: readonly string[], maxCount: number): string {
  const shown = names.slice(0, maxCount).join(', ');
  const remaining = names.length - maxCount;
  return remaining > 0 ? t('spreadsheet.andMore', { names: shown, remaining }) : shown;
}

export function getColumnTitle(t: TFunction, { header }: Table, index: number): string {
  return (
    shortenCell(header?.cells[index] ?? '') ||
    t('spreadsheet.untitledColumn', { number: index + 1 })
  );
}

/** Why `row` is left out by default. */
export function describeReason(t: TFunction, row: PreviewRow, currency: string): string {
  const [problem] = row.problems;
  return t(`spreadsheet.reason.${row.exclusion ?? problem?.type ?? 'over'}`, {
    number: row.source.number,
    value: shortenCell(problem?.value ?? ''),
    currency,
  });
}

/** "Monthly on the 25th · until 25 Apr", or "Yearly · no date given" where the day was assumed. */
export function describeTiming(
  t: TFunction,
  item: RecurringItem,
  draft: ItemDraft,
  { format, today }: ImportTarget,
): string {
  const { value: schedule } = item.schedules[0];
  const parts =
    isDayKnown(draft) || schedule.dayRules
      ? [format.schedule(schedule)]
      : [format.interval(schedule)];
  if (!isDayKnown(draft))
    parts.push(t(canSpread(schedule) ? 'spreadsheet.noDate' : 'spreadsheet.noDay'));
  if (isOneOff(schedule)) return parts.join(' · ');

  const endDate = findEndDate(item);
  if (getMonth(item.startDate) > getMonth(today)) {
    parts.push(t('spreadsheet.from', { day: format.shortDay(item.startDate, today) }));
  }
  if (endDate) parts.push(t('spreadsheet.until', { day: format.shortDay(endDate, today) }));
  return parts.join(' · ');
}
