import { formatAmountCell } from './cells/amounts';
import { escapeText } from './cells/text';
import type { ExportSource } from './exportItems';
import { groupBy, indexById, sumBy } from '../../budget/collections';
import type { BookedMonth } from '../../budget/month';
import { translatorFor } from '../../i18n';

/** A row for each item with an entry in `months`, a column for each month, and the totals. */
export function buildYearRows(
  months: readonly BookedMonth[],
  { format, categories }: ExportSource,
): string[][] {
  const t = translatorFor(format.language);
  const categoriesById = indexById(categories);

  function formatAmounts(getCents: (month: BookedMonth) => number): string[] {
    const amounts = [...months.map(getCents), sumBy(months, getCents)];
    return amounts.map((cents) => formatAmountCell(cents, format));
  }

  const entries = [
    ...months.flatMap(({ income }) => income),
    ...months.flatMap(({ expenses }) => expenses),
  ];
  const itemRows = [...groupBy(entries, ({ item }) => item.id).values()].map((itemEntries) => {
    const { name, kind, categoryId } = itemEntries[0].item;
    return [
      escapeText(name),
      t(`common.kind.${kind}`),
      escapeText(categoriesById.get(categoryId)?.name ?? ''),
      ...formatAmounts(({ month }) =>
        sumBy(itemEntries, (entry) => (entry.month === month ? entry.amountCents : 0)),
      ),
    ];
  });

  return [
    [
      ...(['name', 'kind', 'category'] as const).map((key) => t(`spreadsheetFile.column.${key}`)),
      ...months.map(({ month }) => format.month(month)),
      t('spreadsheetFile.total'),
    ],
    ...itemRows,
    [t('spreadsheetFile.totalIncome'), '', '', ...formatAmounts((month) => month.incomeCents)],
    [t('spreadsheetFile.totalCosts'), '', '', ...formatAmounts((month) => month.expenseCents)],
    [t('common.available'), '', '', ...formatAmounts((month) => month.availableCents)],
  ];
}
