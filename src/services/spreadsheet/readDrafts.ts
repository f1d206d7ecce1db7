// The decisions that need more than one row: headings, sums, and which rows are income.

import { isIncomeName, isSumLabel, parseKind } from './cells/words';
import type { DraftRow } from './draft';
import { readRow, type RowReading } from './readRow';
import type { TableLayout } from './tableLayout';
import type { Format } from '../../i18n/format';
import type { ItemKind } from '../../types/item';
import type { Table } from '../../types/spreadsheet';

interface ClassifiedRow extends RowReading {
  /** Undefined for a row that describes an item. */
  structure?: 'aboveHeader' | 'heading' | 'sum';
}

const getLabel = ({ fields, source }: RowReading) =>
  fields.name || (source.cells.find(Boolean) ?? '');

const lacksAmount = ({ problems }: RowReading) => problems.some(({ type }) => type === 'noAmount');

/** A section's title such as "Income", or a repetition of the header. */
function isHeading(row: RowReading, layout: TableLayout): boolean {
  const repeatsHeader = layout.amountColumns.some(
    ({ index, title }) => title !== '' && row.source.cells[index] === title,
  );
  return repeatsHeader || (lacksAmount(row) && parseKind(getLabel(row)) !== undefined);
}

function isSum(row: RowReading, section: { rowCount: number; totalCents: number }): boolean {
  const { name, amountCents, due, interval } = row.fields;
  // These details tell an item such as "Total Fitness" from a sum.
  const hasItemDetails = due.date ?? due.dayRules ?? (row.statedKind && interval);
  if (isSumLabel(getLabel(row))) return !hasItemDetails;
  return name === '' && section.rowCount > 1 && amountCents === Math.abs(section.totalCents);
}

function classifyRows(table: Table, layout: TableLayout, format: Format): ClassifiedRow[] {
  let section = { rowCount: 0, totalCents: 0 };
  return [...table.preamble, ...table.rows].map((source, index) => {
    const row = readRow(source, layout, format);
    if (index < table.preamble.length) return { ...row, structure: 'aboveHeader' };
    const structure = isHeading(row, layout) ? 'heading' : isSum(row, section) ? 'sum' : undefined;
    if (structure) {
      section = { rowCount: 0, totalCents: 0 };
    } else {
      section.rowCount += 1;
      section.totalCents += (row.fields.amountCents ?? 0) * (row.isNegative ? -1 : 1);
    }
    return { ...row, structure };
  });
}

/** The kind that the nearest heading above each row names. */
function listSectionKinds(rows: ClassifiedRow[], layout: TableLayout): (ItemKind | undefined)[] {
  const hasExpenseHeading = rows.some(
    (row) => row.structure === 'heading' && parseKind(getLabel(row)) === 'expense',
  );
  const titleKind = parseKind(layout.columnsByRole.get('name')?.[0].title ?? '');
  let sectionKind = titleKind;
  return rows.map((row) => {
    if (row.structure === 'aboveHeader') {
      sectionKind = titleKind ?? (lacksAmount(row) ? parseKind(getLabel(row)) : undefined);
      return undefined;
    }
    if (row.structure === 'heading') sectionKind = parseKind(getLabel(row));
    // Without an "Expenses" heading, a lone label such as "Housing" ends the income section.
    const isLoneLabel = row.source.cells.filter(Boolean).length === 1 && !row.structure;
    if (row.structure === 'sum' || (isLoneLabel && !hasExpenseHeading)) sectionKind = undefined;
    return sectionKind;
  });
}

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
  // In a column of costs that are mostly positive, a negative one is a refund.
  const isCostColumn = layout.amountColumns.every(({ kind }) => kind === 'expense');
  return isCostColumn && negativeCount < pricedRows.length / 2 ? 'negative' : 'positive';
}

/** Returns one draft for each row of `table`, its preamble included. */
export function readDrafts(table: Table, layout: TableLayout, format: Format): DraftRow[] {
  const rows = classifyRows(table, layout, format);
  const sectionKinds = listSectionKinds(rows, layout);
  const incomeSign = findIncomeSign(rows, layout);

  function findIncomeEvidence({ fields, isNegative }: RowReading): DraftRow['incomeEvidence'] {
    if (incomeSign && fields.amountCents) {
      return incomeSign === (isNegative ? 'negative' : 'positive') ? 'sign' : undefined;
    }
    return !isNegative && isIncomeName(fields.name) ? 'name' : undefined;
  }

  return rows.map((row, index) => {
    const isInIncomeSection = sectionKinds[index] === 'income' && !row.isNegative;
    const statedKind = findStatedKind(row, layout) ?? (isInIncomeSection ? 'income' : undefined);
    const incomeEvidence = statedKind ? undefined : findIncomeEvidence(row);
    return {
      source: row.source,
      draft: { ...row.fields, kind: statedKind ?? (incomeEvidence ? 'income' : 'expense') },
      problems: row.problems,
      exclusion: row.structure ?? (row.isInactive ? 'inactive' : undefined),
      incomeEvidence,
    };
  });
}
