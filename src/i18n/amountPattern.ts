import { buildLocaleTag, type DecimalSign } from './region';
import type { DeviceLocale } from '../types/locale';
import { type Language, LANGUAGES } from '../types/settings';

/** How a locale writes an amount. Reading it from `Intl` once keeps native calls out of list rows. */
export interface AmountPattern {
  prefix: string;
  suffix: string;
  decimalSign: DecimalSign;
  groupSeparator: string;
  /** The digit count of each group left of the last three digits: 3, or 2 for lakhs. */
  groupSize: number;
}

const SAMPLE_AMOUNT = 1234567.89;
const SAMPLE_PARTS = /^(\D*)1\D?2(\D?)34(\D?)567([.,])89(\D*)$/;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\u200F]/;

/** Returns `undefined` if `localeTag` writes amounts right to left or in non-Latin digits. */
function readPattern(localeTag: string, currency: string): AmountPattern | undefined {
  const sample = new Intl.NumberFormat(localeTag, {
    // By default, Hermes on Android replaces a tag such as de-US with the device's locale.
    localeMatcher: 'lookup',
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  })
    .format(SAMPLE_AMOUNT)
    .replace(/\s/g, '\u00A0')
    .replace('￥', '¥');
  const parts = SAMPLE_PARTS.exec(sample);
  if (!parts || RIGHT_TO_LEFT.test(sample)) return undefined;

  const [, prefix = '', lakhSeparator, groupSeparator = '', decimalSign, suffix = ''] = parts;
  return {
    prefix,
    suffix,
    decimalSign: decimalSign === ',' ? ',' : '.',
    // The Swiss separator is either apostrophe, depending on the system's CLDR version.
    groupSeparator: groupSeparator.replace('’', "'"),
    groupSize: lakhSeparator ? 2 : 3,
  };
}

function createIsoCodePattern(currency: string): AmountPattern {
  const prefix = `${currency}\u00A0`;
  return { prefix, suffix: '', decimalSign: '.', groupSeparator: ',', groupSize: 3 };
}

function applyDeviceSeparators(pattern: AmountPattern, locale: DeviceLocale): AmountPattern {
  const decimalSign = locale.decimalSeparator;
  const isSupported = decimalSign === '.' || decimalSign === ',';
  if (!isSupported || decimalSign === pattern.decimalSign) return pattern;
  return { ...pattern, decimalSign, groupSeparator: locale.digitGroupingSeparator ?? '\u00A0' };
}

export function resolveAmountPattern(
  language: Language,
  currency: string,
  locale: DeviceLocale,
): AmountPattern {
  const readRegionalPattern = (languageCode: string) =>
    readPattern(buildLocaleTag(languageCode, locale.regionCode), currency);
  const pattern = readRegionalPattern(language) ?? createIsoCodePattern(currency);
  if (language !== 'en') return pattern;

  // English also serves every device language that the app lacks, and `Intl` has English data for
  // few of their regions. The device's own conventions take precedence there.
  const deviceLanguage = locale.languageCode || language;
  const isTranslated = LANGUAGES.some((supported) => supported === deviceLanguage);
  const devicePattern = isTranslated ? undefined : readRegionalPattern(deviceLanguage);
  return applyDeviceSeparators(devicePattern ?? pattern, locale);
}
