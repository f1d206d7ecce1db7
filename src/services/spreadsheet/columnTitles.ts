import { parseDate, parseMonthName } from './cells/dates';
import { lookUpWords, normalizeWords, type Vocabulary } from './cells/text';
import { parseKind } from './cells/words';
import { COMMON_CURRENCIES } from '../../constants/currencies';
import { findCurrenciesBySign } from '../../i18n/currencies';
import type { ColumnRole } from '../../types/spreadsheet';

const MAX_TITLE_LENGTH = 60;

/** Specific titles come first. Where a title has several roles, the column's content decides. */
const TITLES: Vocabulary<ColumnRole[]> = [
  [
    /(payments|install?ments|months) (left|remaining)|remaining (payments|install?ments|months)|rest(raten|zahlungen)|(verbleibende|offene|restliche) (raten|zahlungen)/,
    ['paymentsLeft'],
  ],
  [/(payments|times|zahlungen|anzahl|mal) (per|a|pro|im) (year|jahr)/, ['interval']],
  [
    /^((number|no) of |total |anzahl (der )?)?(payments|install?ments|raten|zahlungen)$|payment count|ratenanzahl/,
    ['paymentCount', 'amount'],
  ],
  [
    /^(no|pos)$|\b(id|nr|number|account|iban|balance|interest|percent|share|url|website|notice|method|auto ?pay|difference|created|updated|reminder|trial|cancel by|minimum term|qty|quantity)\b|nummer|konto|saldo|restschuld|mindestlaufzeit|zins|prozent|anteil|kue?ndigungs|zahlungs(art|methode|mittel)|differenz|^(paid|bezahlt)$/,
    ['ignored'],
  ],
  [/^(who to|to whom|(paid|pay|payable) to|an wen)$/, ['name', 'note']],
  [
    /\b(person|who|whose|payer|paid by|owner|wer|zahler(in)?|(be|ge)zahlt von|inhaber(in)?)\b/,
    ['person'],
  ],
  [/^(currency( code)?|wae?hrung)$/, ['currency']],
  [/weekend|wochenende/, ['weekendShift']],
  [/^(counted|(booking )?mode|anrechnung|modus)$/, ['bookingMode', 'interval', 'ignored']],
  [/status|^(state|(is )?(in)?active|cancell?ed|(in)?aktiv|gekue?ndigt)$/, ['status']],
  [
    /categor|kategorie|^(group|section|area|gruppe|bereich|rubrik|kostenart)$/,
    ['kind', 'category'],
  ],
  [/^(transaction type|(umsatz|buchungs)(art|typ))$/, ['kind', 'ignored']],
  [
    /\b(type|kind|direction|art|typ)\b|^(income expense|in out|einnahme ausgabe)$/,
    ['kind', 'interval', 'category'],
  ],
  [
    /\b(notes?|comments?|remarks?|memo|info|notiz(en)?|kommentare?|(be|an)merkung(en)?|hinweise?)\b/,
    ['note'],
  ],
  [
    /\b(ends?|ending|until|expires|expiry|expiration|final payment|cancellation date|bis|endet|enddatum|ablauf(datum)?|letzte rate)\b|ende$/,
    ['end'],
  ],
  [
    /\b(starts?|started|since|begins?|first payment|ab|seit|startdatum|erste (zahlung|rate))\b|beginn|^(from|von)$/,
    ['start', 'ignored'],
  ],
  [
    /\b(every|interval|frequency|freq|cycle|repeats?|recurrence|period|schedule|how often|unit|alle|intervall|frequenz|einheit|wie oft|zeitraum)\b|turnus|rh?ythmus|zyklus|intervall|hae?ufigkeit|wiederholung|zahl(ungs)?weise|^(billing|billed|abrechnung)$/,
    ['interval', 'intervalCount', 'amount'],
  ],
  [/\b(amount|price|cost)\b.*\bdue\b|\bdue amount|fae?lliger betrag/, ['amount']],
  [
    /^(due |payment |in )?months?$|^(fae?lligkeits|zahl(ungs)?)?monate?$/,
    ['months', 'due', 'amount'],
  ],
  [
    /\b(due|date|day|when|next|renews|renewal|last paid|tag|wann|nae?chste[rs]?|am)\b|fae?llig|datum|termin|(zahl|stich|buchungs)tag|abbuchung/,
    ['due', 'interval', 'amount'],
  ],
  [
    /\bname\b|^(item|title|what( for)?|wofue?r|subscriptions?|service|posten|titel|was|bezeichnung|position|abo(nnement)?|vertrag)$/,
    ['name'],
  ],
  [
    /^(description|details|payee|provider|vendor|company|merchant|source|label|beschreibung|anbieter|empfae?nger|firma|(verwendungs)?zweck)$/,
    ['name', 'note'],
  ],
  [
    /\b(amount|amt|price|costs?|fee|value|payment|charge|sum|total|budget(ed)?|planned|actual|net|wert|netto|gesamt|hoe?he|euro|mtl|p a)\b|betrag|preis|kosten|beitrag|gebue?hr|summe|rate$|(week|month|quarter|year)ly|annual|per (week|month|quarter|year)|(woe?chent|monat|jae?hr)lich|(pro|im) (woche|monat|quartal|jahr)/,
    ['amount', 'interval'],
  ],
];

/** The month of a column in a sheet that has a column for each month. Returns 1 to 12. */
export function findMonthInTitle(title: string): number | undefined {
  const date = parseDate(title, 'dmy');
  return date && date.day === undefined ? date.month : parseMonthName(normalizeWords(title));
}

/** The title of a column in a sheet that has a column for each year. */
export const isYearTitle = (title: string) => /^20[23]\d$/.test(title);

/** The currency sign or code that ends `title`, as in "Betrag (€)" or "price_usd". */
export function findCurrencySignInTitle(title: string): string | undefined {
  const sign =
    title
      .split(/[\s()[\]_]+/)
      .filter(Boolean)
      .at(-1) ?? '';
  const isCommon = findCurrenciesBySign(sign).some((currency) =>
    COMMON_CURRENCIES.some((common) => common === currency),
  );
  return isCommon ? sign : undefined;
}

/** The roles that a column with this `title` can have, the most likely first. */
export function listTitleRoles(title: string): ColumnRole[] {
  if (title === '' || title.length > MAX_TITLE_LENGTH) return [];
  if (title.includes('%') || title === '#') return ['ignored'];
  if (isYearTitle(title)) return ['amount'];
  if (parseKind(title)) return ['amount', 'name'];
  const roles = lookUpWords(TITLES, title.replace(/([a-z])([A-Z][a-z])/g, '$1 $2'));
  return roles ?? (findMonthInTitle(title) || findCurrencySignInTitle(title) ? ['amount'] : []);
}

export const isNameTitle = (title: string) =>
  listTitleRoles(title).includes('name') || /^(categor|kategorie)/i.test(title);
