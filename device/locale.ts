import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../src/types/locale';

export function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageCode: locale.languageCode,
    regionCode: locale.regionCode,
    currencyCode: locale.currencyCode,
    decimalSeparator: locale.decimalSeparator,
    digitGroupingSeparator: locale.digitGroupingSeparator,
    // expo-localization counts from 1 (Sunday).
    firstWeekday: calendar.firstWeekday === null ? null : calendar.firstWeekday - 1,
    uses24HourClock: calendar.uses24hourClock,
  };
}
