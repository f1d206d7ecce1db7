import { CATALOGUE } from './catalogue';
import { createSampleItem } from './item';
import { createRandom } from './random';
import { getMonth, shiftMonth } from '../../src/budget/calendar';
import { PALETTE } from '../../src/constants/palette';
import { createFirstLaunchState } from '../../src/store/firstLaunch';
import type { Day } from '../../src/types/calendar';
import type { StoredState } from '../../src/types/household';
import type { DeviceLocale } from '../../src/types/locale';

interface Options {
  itemCount: number;
  seed: number;
  today: Day;
  locale?: DeviceLocale;
}

/** A couple's household with ten years of history. The same options give the same household. */
export function createSampleHousehold({ itemCount, seed, today, locale }: Options): StoredState {
  const random = createRandom(seed);
  const thisMonth = getMonth(today);
  const empty = createFirstLaunchState(locale ?? { languageCode: 'en', currencyCode: 'EUR' });
  const isGerman = empty.settings.language === 'de';
  const partner = { id: 'person-2', name: 'Partner', color: PALETTE.purple, order: 2 };

  const recurringItems = Array.from({ length: Math.ceil(itemCount / CATALOGUE.length) })
    .flatMap((_, round) =>
      CATALOGUE.map((row, index) => {
        const name = row[isGerman ? 1 : 0] + (round > 0 ? ` ${round + 1}` : '');
        const personId = index % 4 === 1 ? partner.id : 'person-1';
        return createSampleItem(row, { name, personId, thisMonth }, random);
      }),
    )
    .slice(0, itemCount);
  const scenarioId = random.id();
  const withoutCar = recurringItems
    .filter(({ categoryId }) => categoryId === 'transport')
    .slice(1, 4);

  return {
    ...empty,
    people: [...empty.people, partner],
    recurringItems,
    settings: { ...empty.settings, firstMonth: shiftMonth(thisMonth, -108) },
    scenarios: [
      {
        id: scenarioId,
        name: isGerman ? 'Ohne Auto' : 'Without the car',
        baseType: 'real',
        includesRealItems: true,
        createdAt: `${today}T09:00:00.000Z`,
      },
    ],
    scenarioAdjustments: withoutCar.map(({ id }) => ({
      id: random.id(),
      scenarioId,
      itemId: id,
      enabled: false,
    })),
    splitSettings: {
      mode: 'income',
      customPercentPerson1: 50,
      startMonth: shiftMonth(thisMonth, -3),
    },
    device: { ...empty.device, onboarded: true },
  };
}
