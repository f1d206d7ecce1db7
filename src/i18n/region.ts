import type { DeviceLocale } from '../types/locale';

export type DecimalSign = '.' | ',';
export type DateOrder = 'dmy' | 'mdy' | 'ymd';

/** The conventions of the device's region. They do not depend on the app's language. */
export interface Region {
  /** ISO 3166, such as `US`. */
  code: string | undefined;
  decimalSign: DecimalSign;
  /** The column delimiter that a spreadsheet program expects in a CSV file. */
  listSeparator: ',' | ';';
  /** The field order of an all-numeric date. */
  dateOrder: DateOrder;
  dateSeparator: string;
  /** Whether an English date reads "Jan 8" rather than "8 Jan". */
  isMonthNameFirst: boolean;
  /** 0 is Sunday and 6 is Saturday. */
  firstWeekday: number;
  uses24HourClock: boolean;
}

export const UNKNOWN_LOCALE: DeviceLocale = {
  languageCode: null,
  regionCode: null,
  currencyCode: null,
  decimalSeparator: null,
  digitGroupingSeparator: null,
  firstWeekday: null,
  uses24HourClock: null,
};

const MONDAY = 1;
/** Regions whose lists use a semicolon although their decimal sign is a point. */
const SEMICOLON_REGIONS = ['CH', 'LI'];
/** 22 November 2033. Its fields are distinct, so they can be located without `formatToParts`. */
const SAMPLE_DATE = Date.UTC(2033, 10, 22);
const DATE_ORDER_BY_DIGITS: Record<string, DateOrder> = {
  '22112033': 'dmy',
  '11222033': 'mdy',
  '20331122': 'ymd',
};

/** Joins a BCP 47 tag. A malformed `regionCode` is omitted, because `Intl` would throw on it. */
export function buildLocaleTag(languageCode: string, regionCode: string | null): string {
  const isWellFormed = /^([A-Z]{2}|\d{3})$/.test(regionCode ?? '');
  return isWellFormed ? `${languageCode}-${regionCode}` : languageCode;
}

/** Returns `undefined` if `Intl` has no data for `languageCode` in that region. */
function formatSampleDate(
  languageCode: string,
  regionCode: string | null,
  month: 'numeric' | 'short',
): string | undefined {
  const formatter = new Intl.DateTimeFormat(buildLocaleTag(languageCode, regionCode), {
    year: 'numeric',
    month,
    day: 'numeric',
    timeZone: 'UTC',
  });
  const hasRegionData = formatter.resolvedOptions().locale.includes(`-${regionCode}`);
  return hasRegionData ? formatter.format(SAMPLE_DATE) : undefined;
}

/** Tries English second, for languages with non-Latin digits or a non-Gregorian calendar. */
function resolveNumericDate({
  languageCode,
  regionCode,
}: DeviceLocale): Pick<Region, 'dateOrder' | 'dateSeparator'> {
  for (const language of [languageCode || 'en', 'en']) {
    const sample = formatSampleDate(language, regionCode, 'numeric') ?? '';
    const dateOrder = DATE_ORDER_BY_DIGITS[sample.replace(/\D/g, '')];
    if (dateOrder) return { dateOrder, dateSeparator: /[./-]/.exec(sample)?.[0] ?? '/' };
  }
  return { dateOrder: 'dmy', dateSeparator: languageCode === 'de' ? '.' : '/' };
}

export function resolveRegion(locale: DeviceLocale): Region {
  const decimalSign = locale.decimalSeparator === ',' ? ',' : '.';
  const usesSemicolon = decimalSign === ',' || SEMICOLON_REGIONS.includes(locale.regionCode ?? '');
  const numericDate = resolveNumericDate(locale);
  const englishDate = formatSampleDate('en', locale.regionCode, 'short');
  return {
    code: locale.regionCode ?? undefined,
    decimalSign,
    listSeparator: usesSemicolon ? ';' : ',',
    ...numericDate,
    isMonthNameFirst: englishDate?.startsWith('Nov') ?? numericDate.dateOrder !== 'dmy',
    firstWeekday: locale.firstWeekday ?? MONDAY,
    uses24HourClock: locale.uses24HourClock ?? true,
  };
}
