import type { DeviceLocale } from '../../src/services';

/** A browser knows its region, but not the region's currency. */
const CURRENCY_OF: Record<string, string> = {
  US: 'USD',
  GB: 'GBP',
  CH: 'CHF',
  CA: 'CAD',
  AU: 'AUD',
  NZ: 'NZD',
  IN: 'INR',
};

export function browserLocale(): DeviceLocale {
  const [languageCode = null, region = ''] = navigator.language.split(/[-@]/);
  return { languageCode, currencyCode: CURRENCY_OF[region] ?? null };
}
