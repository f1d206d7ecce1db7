import type { TFunction } from 'i18next';

import { getYear } from '../../budget/calendar';
import type { DroppedChanges } from '../../budget/edits/droppedChanges';
import type { MonthRun, PaymentDiff } from '../../budget/edits/preview';
import type { Payment } from '../../budget/payments';
import type { Format } from '../../i18n/format';
import type { Day } from '../../types/calendar';
import type { Person } from '../../types/household';
import type { ItemKind } from '../../types/item';

const MAX_DROPPED_LINES = 5;

export interface PreviewRow {
  label: string;
  before: string;
  after: string;
}

interface RowContext {
  t: TFunction;
  format: Format;
  today: Day;
  people: readonly Person[];
  kinds: { before: ItemKind; after: ItemKind };
}

/** One row for each of the payment's date, amount and payer that changes. */
export function listPaymentRows({ before, after }: PaymentDiff, context: RowContext): PreviewRow[] {
  const { t, format, today, people, kinds } = context;
  const payment = after ?? before;
  if (!payment) return [];

  const formatDate = ({ dueDate }: Payment) => format.shortDay(dueDate, today);
  const createRow = (label: string, formatValue: (payment: Payment) => string) => ({
    label,
    before: before ? formatValue(before) : t('editPreview.none'),
    after: after ? formatValue(after) : t('editPreview.none'),
  });
  const amountRow = createRow(t('editPreview.payment', { day: formatDate(payment) }), (side) =>
    format.flow(side.item.kind, side.amountCents),
  );
  if (!before || !after) return [amountRow];

  const personRow = createRow(
    t(`editor.person.${kinds.after}`),
    ({ personId }) => people.find(({ id }) => id === personId)?.name ?? '',
  );
  return [createRow(t('editPreview.dueDate'), formatDate), amountRow, personRow].filter(
    (row) => row.before !== row.after,
  );
}

/** Omits the year from a run within the current one. */
function formatRun({ from, to }: MonthRun, { t, format, today }: RowContext): string {
  const isThisYear = [from, to ?? from].every((month) => getYear(month) === getYear(today));
  if (!to) {
    const month = isThisYear ? format.monthName(from) : format.shortMonth(from);
    return t('editPreview.fromMonth', { month });
  }
  if (!isThisYear) return format.span(from, to);
  return from === to ? format.monthName(from) : [from, to].map(format.shortMonthName).join(' – ');
}

export function createMonthRow(run: MonthRun, context: RowContext): PreviewRow {
  const { format, kinds } = context;
  return {
    label: formatRun(run, context),
    before: format.flow(kinds.before, run.beforeCents),
    after: format.flow(kinds.after, run.afterCents),
  };
}

export function listDroppedLines(dropped: DroppedChanges, { t, format }: RowContext): string[] {
  const lines: string[] = [
    ...dropped.amounts.map(({ from, value }) =>
      t('editPreview.dropped.amount', { amount: format.money(value), month: format.month(from) }),
    ),
    ...dropped.schedules.map(({ from, value }) =>
      t('editPreview.dropped.schedule', {
        schedule: format.schedule(value),
        month: format.month(from),
      }),
    ),
    ...dropped.payments.map(({ isSkipped, dueDate }) =>
      t(`editPreview.dropped.${isSkipped ? 'skippedPayment' : 'changedPayment'}`, {
        day: format.day(dueDate),
      }),
    ),
    ...dropped.shareMonths.map((month) =>
      t('editPreview.dropped.share', { month: format.month(month) }),
    ),
  ];
  if (lines.length <= MAX_DROPPED_LINES) return lines;
  const shownLines = lines.slice(0, MAX_DROPPED_LINES - 1);
  return [
    ...shownLines,
    t('editPreview.dropped.more', { count: lines.length - shownLines.length }),
  ];
}
