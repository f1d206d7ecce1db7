import { lookUpWords, normalizeWords, type Vocabulary } from './text';
import { MAX_INTERVAL_COUNT } from '../../../constants/limits';
import type { Interval } from '../../../types/schedule';

export interface ParsedInterval extends Interval {
  isTwiceMonthly?: boolean;
}

const createInterval = (intervalCount: number, intervalUnit: Interval['intervalUnit']) => ({
  intervalUnit,
  intervalCount,
});

const TWICE_MONTHLY = { ...createInterval(1, 'month'), isTwiceMonthly: true };

const UNITS: Vocabulary<Interval> = [
  [/^(d|days?|daily|tag(en?)?|tae?g(lich|ig)|tgl)$/, createInterval(1, 'day')],
  [/^(w|wks?|weeks?|weekly|p ?w|wochen?|woe?ch(entl(ich)?|ig)|wtl)$/, createInterval(1, 'week')],
  [/^fortnight(ly)?$/, createInterval(2, 'week')],
  [
    /^(m|mos?|mths?|mthly|months?|monthly|p ?c?m|monat(en?|s|l|lich|ig)?|mtl)$/,
    createInterval(1, 'month'),
  ],
  [
    /^(q|qtr(ly)?|quarters?|quarterly|quartal(e|s|sweise)?|viertel ?j(ae?hr(l|lich)?)?|vj)$/,
    createInterval(3, 'month'),
  ],
  [
    /^((half|semi) ?(year(ly)?|annual(ly)?)|semester|halb(es)? ?j(ae?hr(l|lich)?)?|hj)$/,
    createInterval(6, 'month'),
  ],
  [
    /^(y|j|yrs?|years?|yearly|annual(ly)?|annum|p ?a|jahr(e[ns]?)?|jae?hr(l|lich|ig))$/,
    createInterval(1, 'year'),
  ],
];

/** "Bimonthly" and "biannual" are omitted on purpose: each has two meanings. */
const PHRASES: Vocabulary<ParsedInterval> = [
  [/^(once|one ?(off|time)|single payment|einmal(ig|zahlung)?)$/, createInterval(1, 'once')],
  [/^(semi ?monthly|halbmonatlich)$/, TWICE_MONTHLY],
  [/^(bi ?weekly|(14|vierzehn) ?tae?g(lich|ig))$/, createInterval(2, 'week')],
  [/^biennial(ly)?$/, createInterval(2, 'year')],
  [/^1 4 ?j(ae?hr(l|lich)?)?$/, createInterval(3, 'month')],
  [/^1 2 ?j(ae?hr(l|lich)?)?$/, createInterval(6, 'month')],
];

const NUMBER_WORDS: Vocabulary<string> = [
  [/^once /, '1 x '],
  [/^twice /, '2 x '],
  [/^(one|ein)/, '1'],
  [/^(two|other|second|zwei(te[ns]?)?)/, '2'],
  [/^(three|drei)/, '3'],
  [/^(four|vier(?!tel))/, '4'],
  [/^(six|sechs)/, '6'],
  [/^(twelve|zwoe?lf)/, '12'],
];
const FILLER_WORDS = /\b(every|each|per|a|billed|paid|alle|jede[nrs]?|pro|je|im) /g;
const PAYMENT_METHOD = / (by )?(dd|so|direct debit|standing order|lastschrift|dauerauftrag)$/;
/** An optional count, an optional "times", and a unit. */
const COUNT_AND_UNIT = /^(\d*) ?(x|times|mal)? ?([a-z ]+)$/;

/** The interval of `frequency` payments in each `period`, if the model has one. */
function dividePeriod(period: Interval, frequency: number): ParsedInterval | undefined {
  if (frequency === 1) return period;
  if (period.intervalUnit === 'year' && 12 % frequency === 0) {
    return createInterval(12 / frequency, 'month');
  }
  const isMonth = period.intervalUnit === 'month' && period.intervalCount === 1;
  return isMonth && frequency === 2 ? TWICE_MONTHLY : undefined;
}

/** Reads "quarterly", "mtl.", "every 2 weeks", "alle drei Monate" or "2x im Jahr". */
export function parseInterval(cell: string): ParsedInterval | undefined {
  const phrase = lookUpWords(PHRASES, cell);
  if (phrase) return phrase;

  const words = NUMBER_WORDS.reduce(
    (text, [pattern, digits]) => text.replace(pattern, digits),
    normalizeWords(cell.replace(/\((s|e|n)\)/i, ''))
      .replace(FILLER_WORDS, '')
      .replace(PAYMENT_METHOD, ''),
  );
  const [, digits, times, unitWords = ''] = COUNT_AND_UNIT.exec(words) ?? [];
  const unit = lookUpWords(UNITS, unitWords);
  const count = Number(digits || 1);
  if (!unit || count === 0) return undefined;
  if (times) return dividePeriod(unit, count);
  const intervalCount = count * unit.intervalCount;
  return intervalCount > MAX_INTERVAL_COUNT ? undefined : { ...unit, intervalCount };
}

const TITLE_INTERVALS: Vocabulary<Interval> = [
  [/fortnight|bi ?weekly/, createInterval(2, 'week')],
  [/week|woe?ch/, createInterval(1, 'week')],
  [/quart|viertelj/, createInterval(3, 'month')],
  [/(half|semi) ?(year|annual)|halbj/, createInterval(6, 'month')],
  [/month|monat|\b(mtl|mo|pcm)\b/, createInterval(1, 'month')],
  [/year|annu(al|m)|jae?hr|\b(p a|yr)\b/, createInterval(1, 'year')],
];

/** The period that a column's `title` names, as in "Cost per year" or "Monatsbeitrag". */
export const findIntervalInTitle = (title: string) => lookUpWords(TITLE_INTERVALS, title);

const HEADING_NOUN =
  / ?(fixed )?(bills|costs|expenses|outgoings|payments|subscriptions|income|(fix)?kosten|ausgaben|zahlungen|beitrae?ge|abos|einnahmen)$/;

/** The period that a heading names, as in "Yearly", "Annual bills" or "Jahreskosten". */
export function parseHeadingInterval(heading: string): ParsedInterval | undefined {
  const words = normalizeWords(heading);
  // A bare noun such as "Semester" is more likely the name of an item.
  if (!HEADING_NOUN.test(words) && !/^(per|pro) |(ly|lich|annual)$/.test(words)) return undefined;
  return parseInterval(words.replace(HEADING_NOUN, '').replace(/liche$/, 'lich'));
}
