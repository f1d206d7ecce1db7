import { detectDecimalSign } from './cells/amounts';
import { detectDateOrder } from './cells/dates';
import { describeAmountColumn } from './rowAmount';
import { groupBy } from '../../budget/collections';
import type { DateOrder, DecimalSign, Region } from '../../i18n/region';
import type { ColumnRole, TableSection } from '../../types/spreadsheet';

const DATE_ROLES: readonly ColumnRole[] = ['due', 'start', 'end'];

/** What the user can change about how a table is read. */
export interface TableSettings {
  roles: readonly ColumnRole[];
  /** These replace the region's conventions. They apply only where the cells prove none. */
  dateOrder?: DateOrder;
  decimalSign?: DecimalSign;
}

/**
 * Decides the date order and decimal sign of each whole column. A column that proves neither
 * follows the table's other columns, and then `settings` or `region`.
 */
export function resolveLayout(table: TableSection, settings: TableSettings, region: Region) {
  const columns = settings.roles.map((role, index) => ({
    role,
    index,
    title: table.header?.cells[index] ?? '',
    cells: table.rows.map(({ cells }) => cells[index] ?? ''),
  }));
  const dateColumns = columns.filter(({ role }) => DATE_ROLES.includes(role));
  const amountColumns = columns.filter(({ role }) => role === 'amount');

  const tableDates = detectDateOrder(
    dateColumns.flatMap(({ cells }) => cells),
    [settings.dateOrder ?? region.dateOrder, region.isMonthNameFirst ? 'mdy' : 'dmy'],
  );
  const tableAmounts = detectDecimalSign(
    amountColumns.flatMap(({ cells }) => cells),
    settings.decimalSign ?? region.decimalSign,
  );

  const dateOrders = new Map(
    dateColumns.map(({ index, cells }) => [
      index,
      detectDateOrder(cells, [tableDates.order]).order,
    ]),
  );
  return {
    header: table.header,
    columnsByRole: groupBy(
      columns.map(({ role, index, title }) => ({
        role,
        index,
        title,
        dateOrder: dateOrders.get(index) ?? tableDates.order,
      })),
      ({ role }) => role,
    ),
    amountColumns: amountColumns.map(({ index, title, cells }) =>
      describeAmountColumn(index, title, detectDecimalSign(cells, tableAmounts.sign).sign),
    ),
    assumedDateOrder: tableDates.isAssumed ? tableDates.order : undefined,
    assumedDecimalSign: tableAmounts.isAssumed ? tableAmounts.sign : undefined,
  };
}

export type TableLayout = ReturnType<typeof resolveLayout>;

/** A section with the table's columns follows `layout`, but can retitle its amounts "Per year". */
export function resolveSectionLayout(
  section: TableSection,
  layout: TableLayout,
  settings: TableSettings,
  region: Region,
): TableLayout {
  if (section.roles) return resolveLayout(section, { ...settings, roles: section.roles }, region);
  const amountColumns = layout.amountColumns.map(({ index, title, decimalSign }) =>
    describeAmountColumn(index, section.header?.cells[index] || title, decimalSign),
  );
  return { ...layout, amountColumns };
}
