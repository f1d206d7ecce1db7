import { CATALOGUE } from './catalogue';
import { createRandom, type Random } from './random';
import { calendarMonth, monthIndex, monthOf, shiftMonth } from '../../src/budget/calendar';
import { indexById } from '../../src/budget/collections';
import { NO_EDITS } from '../../src/budget/edits';
import { itemEntriesIn, toStoredEntry } from '../../src/budget/entries';
import { blankItem } from '../../src/budget/itemEdit';
import { setAmountFrom } from '../../src/budget/revise';
import { termsIn } from '../../src/budget/terms';
import { PALETTE } from '../../src/constants/palette';
import { firstLaunchState } from '../../src/store/firstLaunch';
import type { Day, Month } from '../../src/types/calendar';
import type { RegularEntry } from '../../src/types/entry';
import type { StoredState } from '../../src/types/household';
import type { RecurringItem } from '../../src/types/item';
import type { DeviceLocale } from '../../src/types/locale';

interface Options {
  itemCount: number;
  seed: number;
  today: Day;
  locale?: DeviceLocale;
}

/** A price rise every few years, and now and then a pause or an end. */
function withHistory(item: RecurringItem, thisMonth: Month, random: Random): RecurringItem {
  let lived = item;
  for (let ago = random.between(70, 100); ago >= 0; ago -= random.between(18, 40)) {
    const month = shiftMonth(thisMonth, -ago);
    const raised = (termsIn(lived, month).amountCents * random.between(102, 106)) / 100;
    lived = setAmountFrom(lived, month, Math.ceil(raised / 50) * 50);
  }
  const isMinor = item.kind === 'expense' && item.amountCents < 5000;
  const from = shiftMonth(thisMonth, -random.between(1, 60));
  if (isMinor && random.chance(0.15))
    return { ...lived, pauses: [{ from, to: shiftMonth(from, 2) }] };
  return isMinor && random.chance(0.1) ? { ...lived, endDate: `${from}-28` } : lived;
}

function singleEdits(item: RecurringItem, thisMonth: Month, random: Random): RegularEntry[] {
  const months = [0, 1].map(() => calendarMonth(monthIndex(thisMonth) - random.between(0, 108)));
  return months
    .flatMap((month) => itemEntriesIn(item, month, NO_EDITS).slice(0, 1).map(toStoredEntry))
    .map((entry) =>
      random.chance(0.25)
        ? { ...entry, deleted: true }
        : {
            ...entry,
            overridden: true,
            amountCents: entry.amountCents + random.between(1, 40) * 50,
          },
    );
}

/** A couple's household with ten years of history. The same options give the same household. */
export function sampleHousehold({ itemCount, seed, today, locale }: Options): StoredState {
  const random = createRandom(seed);
  const thisMonth = monthOf(today);
  const empty = firstLaunchState(locale ?? { languageCode: 'en', currencyCode: 'EUR' });
  const isGerman = empty.settings.language === 'de';
  const partner = { id: 'person-2', name: 'Partner', color: PALETTE.purple, order: 2 };

  const rounds = Array.from({ length: Math.ceil(itemCount / CATALOGUE.length) }, (_, round) =>
    round ? ` ${round + 1}` : '',
  );
  const recurringItems = rounds
    .flatMap((suffix) =>
      CATALOGUE.map(([english, german, categoryId, amount, interval], at) => {
        const startDate = `${shiftMonth(thisMonth, -random.between(109, 120))}-${String(random.between(1, 28)).padStart(2, '0')}`;
        const kind = amount > 0 ? 'income' : 'expense';
        const personId = at % 4 === 1 ? partner.id : 'person-1';
        const item = {
          ...blankItem(
            { id: random.id(), kind, categoryId, personId, startDate },
            `${startDate}T09:00:00.000Z`,
          ),
          ...interval,
          name: (isGerman ? german : english) + suffix,
          amountCents: Math.abs(amount) * 100,
          shared: kind === 'expense' && (categoryId === 'housing' || random.chance(0.6)),
          remind: amount <= -140,
        };
        return withHistory(item, thisMonth, random);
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
    entries: [
      ...indexById(recurringItems.flatMap((item) => singleEdits(item, thisMonth, random))).values(),
    ],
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
      openMonth: shiftMonth(thisMonth, -3),
    },
    device: { ...empty.device, onboarded: true },
  };
}
