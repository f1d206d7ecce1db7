import { parseAmountCell } from './cells/amounts';
import { findIntervalInTitle, type ParsedInterval } from './cells/intervals';
import { isBlankCell, parseKind } from './cells/words';
import { findCurrencySignInTitle, findMonthInTitle } from './columnTitles';
import type { RowProblem } from './draft';
import { isSameInterval } from '../../budget/interval';
import type { Format } from '../../i18n/format';
import type { DecimalSign } from '../../i18n/region';
import type { ItemKind } from '../../types/item';

/** An amount column, with what its title says about every amount in it. */
export function describeAmountColumn(index: number, title: string, decimalSign: DecimalSign) {
  return {
    index,
    title,
    decimalSign,
    kind: parseKind(title.replace(/\(.*\)/, '')),
    interval: findIntervalInTitle(title),
    month: findMonthInTitle(title),
    currencySign: findCurrencySignInTitle(title),
  };
}

type AmountColumn = ReturnType<typeof describeAmountColumn>;

interface RowAmount {
  /** Negative if the cell is. */
  signedCents?: number;
  problem?: RowProblem;
  kind?: ItemKind;
  interval?: ParsedInterval;
  months?: number[];
}

interface RowContext {
  /** The value of the row's interval cell. */
  interval: ParsedInterval | undefined;
  /** The text of the row's currency cell. */
  currencySign: string;
  format: Format;
}

function findOtherCurrency(sign: string | undefined, format: Format): string | undefined {
  if (!sign) return undefined;
  const parsed = format.parseAmount(`1 ${sign}`);
  if (parsed.problem === 'otherCurrency') return parsed.currency;
  return parsed.problem ? sign : undefined;
}

/** Reads the amount of the column that matches the row's interval, or else the first one. */
export function readRowAmount(
  cells: readonly string[],
  columns: readonly AmountColumn[],
  { interval: rowInterval, currencySign, format }: RowContext,
): RowAmount {
  const amounts = columns.flatMap((column) => {
    const cell = cells[column.index] ?? '';
    if (isBlankCell(cell)) return [];
    const { parsed, interval = column.interval } = parseAmountCell(
      cell,
      format,
      column.decimalSign,
    );
    const isZero = parsed.problem === 'zero' || parsed.problem === 'empty';
    return isZero ? [] : { column, cell, parsed, interval };
  });
  const matching = amounts.find(
    ({ interval }) => !rowInterval || !interval || isSameInterval(interval, rowInterval),
  );
  const amount = matching ?? amounts[0];
  if (!amount) return { problem: { type: 'noAmount' } };

  const { column, cell, parsed, interval } = amount;
  const hasAllMonths = new Set(columns.map(({ month }) => month)).size === 12;
  const months = hasAllMonths ? amounts.flatMap((other) => other.column.month ?? []) : undefined;
  const details = { kind: column.kind, interval, months };

  const currency =
    parsed.problem === 'otherCurrency'
      ? parsed.currency
      : findOtherCurrency(currencySign || column.currencySign, format);
  // Columns for different periods may restate one amount. Any other difference is a conflict.
  const isVarying =
    !column.interval && amounts.some((other) => other.parsed.cents !== parsed.cents);

  if (currency) return { ...details, problem: { type: 'currency', value: currency } };
  if (parsed.problem) return { ...details, problem: { type: 'amount', value: cell } };
  if (!matching) return { ...details, problem: { type: 'intervalConflict' } };
  if (isVarying) return { ...details, problem: { type: 'varyingAmounts' } };
  return { ...details, signedCents: parsed.cents };
}
