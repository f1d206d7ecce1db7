// A row is a sum if its label says nothing else, or if its amount is the total of other rows.

import { isIncomeName, isSumLabel, suggestsSum } from './cells/words';
import { getLabel, lacksAmount, type RowReading } from './readRow';
import { sumBy } from '../../budget/collections';
import { getPaymentRate } from '../../budget/rates';

/** Keeps the search linear in the number of rows. */
const MAX_ADDEND_COUNT = 100;
/** Lists round their figures, and count a month as 4.33 or 4.35 weeks. */
const RELATIVE_TOLERANCE = 0.005;
const ROUND_AMOUNT_CENTS = 500;

/** Costs and income have opposite signs if the row tells them apart. 0 without an amount. */
interface Figure {
  row: RowReading;
  cents: number;
  monthlyCents: number;
  hasSumHint: boolean;
}

interface Neighbors {
  /** The rows above that have an amount and are not sums. */
  above: Figure[];
  /** The rows since `boundary`, which is the last sum or row without an amount. */
  section: Figure[];
  boundary?: Figure;
  below: Figure[];
}

const getCents = ({ cents }: Figure) => cents;
const MEASURES = [
  getCents,
  ({ monthlyCents }: Figure) => monthlyCents,
  ({ monthlyCents }: Figure) => monthlyCents * 12,
];

/** A row with a due date or day is never a sum. */
export const isDated = ({ fields: { due } }: RowReading) => Boolean(due.date ?? due.dayRules);

function countPaymentsPerMonth({ fields: { interval } }: RowReading): number {
  if (!interval) return 1;
  // Without `months`, the rate does not depend on `anchorDate`.
  const { paymentCount, monthCount } = getPaymentRate({ ...interval, anchorDate: '2000-01-01' });
  return interval.isTwiceMonthly ? 2 : paymentCount / monthCount;
}

function createFigure(row: RowReading): Figure {
  const isNegative = row.statedKind ? row.statedKind === 'expense' : row.isNegative;
  const cents = (row.fields.amountCents ?? 0) * (isNegative ? -1 : 1);
  const hasSumHint = !isDated(row) && (row.fields.name === '' || suggestsSum(row.fields.name));
  return { row, cents, monthlyCents: cents * countPaymentsPerMonth(row), hasSumHint };
}

const isClose = ({ cents }: Figure, total: number) =>
  Math.abs(Math.abs(total / cents) - 1) <= RELATIVE_TOLERANCE;

const equalsTotal = (figure: Figure, addends: Figure[]) =>
  MEASURES.some((measure) => isClose(figure, sumBy(addends, measure)));

/** The totals of the last two, three and more of `addends`. */
function listSubtotals(addends: Figure[], measure: (figure: Figure) => number): number[] {
  let subtotal = 0;
  return [...addends]
    .reverse()
    .map((addend) => (subtotal += measure(addend)))
    .slice(1);
}

const equalsSubtotal = (figure: Figure, above: Figure[]) =>
  MEASURES.some((measure) => listSubtotals(above, measure).some((cents) => isClose(figure, cents)));

/** Whether `figure` is the first rows `above` less the others, as in income less costs. */
const equalsBalance = (figure: Figure, above: Figure[]) =>
  MEASURES.some((measure) => {
    const total = sumBy(above, measure);
    return listSubtotals(above, measure).some((costs) => isClose(figure, total - 2 * costs));
  });

/** For a label such as "Total housing" or "Total Fitness", and for a row without a name. */
function isConfirmedByAmount(figure: Figure, { above, section, boundary, below }: Neighbors) {
  const label = getLabel(figure.row);
  const isInLabel = (cell: string) => cell.length > 2 && cell !== label && label.includes(cell);
  const namedGroup = above.filter(({ row }) => row.source.cells.some(isInLabel));
  const endIndex = below.findIndex(({ cents, hasSumHint }) => cents === 0 || hasSumHint);
  const sectionBelow = endIndex < 0 ? below : below.slice(0, endIndex);
  // A total that includes an unreadable amount has only a lower bound.
  const exceedsPartialTotal =
    section.length > 2 &&
    section.some(({ cents }) => cents === 0) &&
    Math.abs(figure.cents) > Math.abs(sumBy(section, getCents));

  return (
    exceedsPartialTotal ||
    equalsSubtotal(figure, above) ||
    equalsBalance(figure, above) ||
    equalsTotal(figure, namedGroup) ||
    (boundary !== undefined && equalsTotal(figure, section)) ||
    (sectionBelow.length > 1 && equalsTotal(figure, sectionBelow))
  );
}

/** Round amounts match by chance, so any other label marks a sum only at the end of a list. */
function isClosingTotal(figure: Figure, { above, section, boundary, below }: Neighbors): boolean {
  const { statedKind, fields } = figure.row;
  if (below[0]?.cents || statedKind || isIncomeName(fields.name)) return false;
  const previousSum = section.length === 0 && boundary?.cents;
  if (previousSum) {
    const isOtherPeriod = isClose(figure, previousSum * 12) || isClose(figure, previousSum / 12);
    return isOtherPeriod || equalsBalance(figure, above);
  }
  const minAddendCount = figure.cents % ROUND_AMOUNT_CENTS === 0 ? 5 : 3;
  return section.length >= minAddendCount && sumBy(section, getCents) === figure.cents;
}

function isSum(figure: Figure, neighbors: Neighbors): boolean {
  const { row, cents, hasSumHint } = figure;
  if (isDated(row)) return false;
  const describesItem = row.statedKind && row.fields.interval;
  if (hasSumHint && !describesItem && isSumLabel(getLabel(row))) return true;
  if (cents === 0) return false;
  return (
    isClosingTotal(figure, neighbors) || (hasSumHint && isConfirmedByAmount(figure, neighbors))
  );
}

/** In an outline, each group's first row holds the total of the rows up to the next group. */
function findOutlineTotals(figures: Figure[]): Figure[] {
  const groups: { first: Figure; addendCount: number; remainingCents: number }[] = [];
  for (const figure of figures) {
    const group = groups.at(-1);
    if (group?.remainingCents) {
      group.addendCount += 1;
      group.remainingCents -= figure.cents;
    } else {
      groups.push({ first: figure, addendCount: 0, remainingCents: figure.cents });
    }
  }
  const isOutline =
    groups.every(({ first, remainingCents }) => remainingCents === 0 && !isDated(first.row)) &&
    groups.filter(({ addendCount }) => addendCount > 1).length > 1;
  return isOutline ? groups.map(({ first }) => first) : [];
}

export function findSums(rows: RowReading[], headings: ReadonlySet<RowReading>): Set<RowReading> {
  const figures = rows.map(createFigure);
  const sums: Figure[] = [];
  const addends: Figure[] = [];
  let boundaryIndex = -1;

  figures.forEach((figure, index) => {
    const neighbors = {
      above: addends.slice(-MAX_ADDEND_COUNT),
      section: figures.slice(Math.max(boundaryIndex + 1, index - MAX_ADDEND_COUNT), index),
      boundary: figures[boundaryIndex],
      below: figures.slice(index + 1, index + 1 + MAX_ADDEND_COUNT),
    };
    if (isSum(figure, neighbors)) {
      sums.push(figure);
      boundaryIndex = index;
    } else if (headings.has(figure.row) || lacksAmount(figure.row)) {
      boundaryIndex = index;
    } else if (figure.cents !== 0) {
      addends.push(figure);
    }
  });
  return new Set([...sums, ...findOutlineTotals(addends)].map(({ row }) => row));
}
