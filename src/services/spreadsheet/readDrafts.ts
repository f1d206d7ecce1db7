// The decisions that need more than one row: which rows are income, and which repeat another.

import { hasSumWord, isIncomeName, parseKind } from './cells/words';
import type { ClassifiedRow } from './classifyRows';
import type { Assumption, DraftRow } from './draft';
import type { RowReading } from './readRow';
import { isDated } from './sums';
import type { TableLayout } from './tableLayout';
import { groupBy } from '../../budget/collections';
import type { ItemKind } from '../../types/item';

/** The kind that a cell of the row, or the choice between two amount columns, states. */
function findStatedKind(row: RowReading, layout: TableLayout): ItemKind | undefined {
  // A single column titled "Cost" often holds the salary too.
  const hasIncomeColumn = layout.amountColumns.some(({ kind }) => kind === 'income');
  const columnKind = hasIncomeColumn ? row.columnKind : undefined;
  return row.statedKind ?? columnKind ?? parseKind(row.fields.categoryName);
}

/** Returns `undefined` unless the amounts have both signs. */
function findIncomeSign(rows: ClassifiedRow[], layout: TableLayout) {
  const pricedRows = rows.filter(({ structure, fields }) => !structure && fields.amountCents);
  const negativeCount = pricedRows.filter(({ isNegative }) => isNegative).length;
  if (negativeCount === 0 || negativeCount === pricedRows.length) return undefined;
  // Among costs that are positive, a negative one is a refund.
  const isCostColumn = layout.amountColumns.every(({ kind }) => kind === 'expense');
  const maxRefundShare = isCostColumn ? 1 / 2 : 1 / 4;
  return negativeCount < pricedRows.length * maxRefundShare ? 'negative' : 'positive';
}

/** A bank statement has a row for each payment. Those before an item's latest month repeat it. */
function findEarlierPayments(rows: ClassifiedRow[]): Set<ClassifiedRow> {
  const payments = rows.flatMap((row) => {
    const { name, personName, interval, due } = row.fields;
    if (interval || !due.date?.year || row.isInactive || row.problems.length > 0) return [];
    const identity = [name, personName, row.statedKind, row.columnKind, row.isNegative].join();
    return { row, identity, monthIndex: due.date.year * 12 + due.date.month };
  });
  const earlier = [...groupBy(payments, ({ identity }) => identity).values()].flatMap((group) => {
    const latestIndex = Math.max(...group.map(({ monthIndex }) => monthIndex));
    return group.filter(({ monthIndex }) => monthIndex < latestIndex);
  });
  return new Set(earlier.map(({ row }) => row));
}

/** What is assumed about a row, apart from its kind. */
function listAssumptions(row: RowReading): Assumption[] {
  const { name, interval, due } = row.fields;
  const assumptions: Assumption[] = [];
  if (!interval && !due.months) assumptions.push('monthly');
  if (!interval && due.months?.length === 1) assumptions.push('yearly');
  if (!isDated(row) && hasSumWord(name)) assumptions.push('notSum');
  return assumptions;
}

export function readDrafts(rows: ClassifiedRow[], layout: TableLayout): DraftRow[] {
  const incomeSign = findIncomeSign(rows, layout);
  const earlierPayments = findEarlierPayments(rows);

  function findIncomeEvidence({ fields, isNegative }: RowReading): Assumption | undefined {
    const sign = isNegative ? 'negative' : 'positive';
    if (fields.amountCents && sign === incomeSign) return 'incomeBySign';
    return !isNegative && isIncomeName(fields.name) ? 'incomeByName' : undefined;
  }

  return rows.map((row) => {
    const isInIncomeSection = row.sectionKind === 'income' && !row.isNegative;
    const statedKind = findStatedKind(row, layout) ?? (isInIncomeSection ? 'income' : undefined);
    const incomeEvidence = statedKind ? undefined : findIncomeEvidence(row);
    const repetition = earlierPayments.has(row) ? 'earlierPayment' : undefined;
    return {
      source: row.source,
      draft: { ...row.fields, kind: statedKind ?? (incomeEvidence ? 'income' : 'expense') },
      problems: row.problems,
      exclusion: row.structure ?? (row.isInactive ? 'inactive' : repetition),
      assumptions: [...(incomeEvidence ? [incomeEvidence] : []), ...listAssumptions(row)],
    };
  });
}
