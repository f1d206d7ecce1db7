// Tells the rows that describe an item from headings and sums, and applies what a heading says.

import { parseHeadingInterval, type ParsedInterval } from './cells/intervals';
import { parseKind } from './cells/words';
import { getLabel, lacksAmount, readRow, type RowReading } from './readRow';
import { findSums } from './sums';
import type { TableLayout } from './tableLayout';
import { INTERVAL_PRESETS, isSameInterval } from '../../budget/interval';
import type { Format } from '../../i18n/format';
import type { ItemKind } from '../../types/item';
import type { Table, TableSection } from '../../types/spreadsheet';

export interface ClassifiedRow extends RowReading {
  /** Undefined for a row that describes an item. */
  structure?: 'aboveHeader' | 'heading' | 'sum';
  /** The kind that the heading above the row names. */
  sectionKind?: ItemKind;
}

interface ResolvedTable extends Table {
  layout: TableLayout;
  sections: (TableSection & { layout: TableLayout })[];
}

interface Heading {
  kind?: ItemKind;
  interval?: ParsedInterval;
}

const isLoneLabel = ({ source }: RowReading) => source.cells.filter(Boolean).length === 1;

/** Reads a title such as "Income" or "Annual bills". */
function parseHeading(row: RowReading): Heading | undefined {
  const kind = parseKind(getLabel(row));
  const interval = parseHeadingInterval(getLabel(row));
  return kind || interval ? { ...(kind && { kind }), ...(interval && { interval }) } : undefined;
}

/** The months of a row take precedence over its heading, unless one month places a longer cycle. */
function resolveInterval({ fields: { interval, due } }: RowReading, heading: Heading) {
  if (interval || !heading.interval || !due.months) return interval ?? heading.interval;
  const isMonthly = isSameInterval(heading.interval, INTERVAL_PRESETS.monthly);
  return due.months.length === 1 && !isMonthly ? heading.interval : undefined;
}

function applyHeadings(rows: ClassifiedRow[]): ClassifiedRow[] {
  const hasExpenseHeading = rows.some(
    (row) => row.structure === 'heading' && parseHeading(row)?.kind === 'expense',
  );
  let heading: Heading = {};
  return rows.map((row, index) => {
    if (row.structure === 'aboveHeader') {
      heading = (lacksAmount(row) && parseHeading(row)) || {};
    } else if (row.structure === 'heading') {
      // A title and the header below it form one heading.
      const title = rows[index - 1]?.structure && heading;
      // "Yearly" can be a subheading of "Income".
      const parent = hasExpenseHeading && isLoneLabel(row) && { kind: heading.kind };
      heading = { ...parent, ...title, ...parseHeading(row) };
    } else if (row.structure === 'sum') {
      heading = {};
    } else if (isLoneLabel(row) && !hasExpenseHeading) {
      // Without an "Expenses" heading, a label such as "Housing" ends the income section.
      heading = { interval: heading.interval };
    }
    const interval = resolveInterval(row, heading);
    return { ...row, fields: { ...row.fields, interval }, sectionKind: heading.kind };
  });
}

/** Returns every non-empty row of `table` except its main header. */
export function classifyRows(table: ResolvedTable, format: Format): ClassifiedRow[] {
  const preamble = table.preamble.map((source): ClassifiedRow => ({
    ...readRow(source, table.layout, format),
    structure: 'aboveHeader',
  }));
  const rows = table.sections.flatMap((section) => {
    const sources = section.header ? [section.header, ...section.rows] : section.rows;
    return sources.map((source): ClassifiedRow => {
      const row = readRow(source, section.layout, format);
      const isHeading = source === section.header || (lacksAmount(row) && parseHeading(row));
      return isHeading ? { ...row, structure: 'heading' } : row;
    });
  });

  const sums = findSums(rows, new Set(rows.filter(({ structure }) => structure)));
  for (const row of rows) if (sums.has(row)) row.structure ??= 'sum';
  return applyHeadings([...preamble, ...rows]).filter(({ source }) => source !== table.header);
}
