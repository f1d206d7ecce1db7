import { CURRENCIES } from '../../src/constants/currencies';
import type { DeviceLocale } from '../../src/types/locale';

/** `firstDay` counts from 1 (Monday) to 7 (Sunday). Not every browser has the method. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** What a phone that is set to `localeTag`, such as `de-CH`, reports. Defaults to the browser's. */
export function createLocale(localeTag: string | null): DeviceLocale {
  // Chromium on Linux can report a POSIX modifier, as in "en-US@posix".
  const tag = localeTag ?? navigator.language.replace(/@.*/, '');
  const locale: LocaleWithWeekInfo = new Intl.Locale(tag);
  const [groupSeparator, decimalSeparator] = (12345.6).toLocaleString(tag).match(/\P{Nd}/gu) ?? [];
  const firstDay = locale.getWeekInfo?.().firstDay;
  const { hour12 } = new Intl.DateTimeFormat(tag, { hour: 'numeric' }).resolvedOptions();
  return {
    languageCode: locale.language,
    regionCode: locale.region ?? null,
    // A national currency's ISO code begins with its region's code.
    currencyCode: CURRENCIES.find((code) => code.slice(0, 2) === locale.region) ?? null,
    decimalSeparator: decimalSeparator ?? null,
    digitGroupingSeparator: groupSeparator ?? null,
    firstWeekday: firstDay === undefined ? null : firstDay % 7,
    uses24HourClock: !hour12,
  };
}
