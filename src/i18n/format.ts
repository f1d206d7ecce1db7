import { translatorFor } from '.';
import { createAmountFormat } from './amounts';
import { createDateFormat } from './dates';
import { daysBetween } from '../budget/calendar';
import { intervalName } from '../budget/interval';
import type { Day } from '../types/calendar';
import type { Interval, ItemKind } from '../types/item';
import type { Language } from '../types/settings';

const SOON_DAYS = 7;

/** Turns amounts, dates and intervals into text in one language and currency. */
export function createFormat(language: Language, currency: string) {
  const t = translatorFor(language);
  const amounts = createAmountFormat(language, currency);
  return {
    language,
    ...amounts,
    ...createDateFormat(language),

    /** Income has a plus sign, so that colour is not all that sets it apart. */
    flow: (kind: ItemKind, cents: number) =>
      kind === 'income' ? amounts.signedMoney(cents) : amounts.money(cents),

    /** Quarterly, Every 2 weeks */
    interval(interval: Interval): string {
      const name = intervalName(interval);
      return name === 'custom'
        ? t(`common.every.${interval.intervalUnit}`, { count: interval.intervalCount })
        : t(`common.interval.${name}`);
    },

    /** today, tomorrow, in 3 days; nothing for a day that is past or over a week away. */
    soon(day: Day, today: Day): string | undefined {
      const count = daysBetween(today, day);
      if (count < 0 || count > SOON_DAYS) return undefined;
      return count === 0 ? t('common.today') : t('common.inDays', { count });
    },
  };
}

export type Format = ReturnType<typeof createFormat>;
