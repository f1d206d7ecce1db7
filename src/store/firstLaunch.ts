import { DEFAULT_DEVICE_SETTINGS, DEFAULT_SETTINGS, DEFAULT_SPLIT } from '../constants/defaults';
import { PALETTE } from '../constants/palette';
import { STARTER_CATEGORIES } from '../constants/starterCategories';
import { translatorFor } from '../i18n';
import { STARTER_KEYS } from '../types/category';
import type { StoredState } from '../types/household';
import type { DeviceLocale } from '../types/locale';
import type { Settings } from '../types/settings';

type LocaleCodes = Pick<DeviceLocale, 'languageCode' | 'currencyCode'>;

export function createSettings({ languageCode, currencyCode }: LocaleCodes): Settings {
  return {
    ...DEFAULT_SETTINGS,
    language: languageCode === 'de' ? 'de' : 'en',
    currency: currencyCode ?? DEFAULT_SETTINGS.currency,
  };
}

/** What a phone holds before anything is typed: one person and the starter categories. */
export function createFirstLaunchState(locale: LocaleCodes): StoredState {
  const settings = createSettings(locale);
  const t = translatorFor(settings.language);
  return {
    people: [{ id: 'person-1', name: t('starters.person'), color: PALETTE.turquoise, order: 1 }],
    categories: STARTER_KEYS.map((key) => ({
      id: key,
      name: t(`starters.category.${key}`),
      nameKey: key,
      isSystem: key === 'uncategorised',
      ...STARTER_CATEGORIES[key],
    })),
    recurringItems: [],
    scenarios: [],
    scenarioAdjustments: [],
    splitSettings: DEFAULT_SPLIT,
    settlements: [],
    settings,
    device: DEFAULT_DEVICE_SETTINGS,
  };
}
