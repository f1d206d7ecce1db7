import { translatorFor } from '.';
import { createAmountFormat } from './amounts';
import { getCurrencyName } from './currencies';
import { createDateFormat } from './dates';
import type { ParsedAmount } from './parseAmount';
import { UNKNOWN_LOCALE } from './region';
import { createScheduleFormat } from './schedules';
import { countDaysBetween } from '../budget/calendar';
import { MAX_AMOUNT_CENTS } from '../constants/limits';
import type { Day } from '../types/calendar';
import type { ItemKind } from '../types/item';
import type { Language } from '../types/settings';

const SOON_DAYS = 7;

/** Turns amounts, dates and intervals into text for one language, currency and region. */
export function createFormat(language: Language, currency: string, locale = UNKNOWN_LOCALE) {
  const t = translatorFor(language);
  const amounts = createAmountFormat(language, currency, locale);
  const dates = createDateFormat(language, locale);
  const describeCurrency = (code: string) => `${code} (${getCurrencyName(code, language)})`;
  return {
    language,
    ...amounts,
    ...dates,
    ...createScheduleFormat(t, dates),

    /** The message for a result of `parseAmount`, or `undefined` if the amount is valid. */
    amountProblem(parsed: ParsedAmount): string | undefined {
      if (!parsed.problem) return undefined;
      if (parsed.problem === 'otherCurrency') {
        return t('amounts.problem.otherCurrency', {
          typed: describeCurrency(parsed.currency),
          household: describeCurrency(currency),
        });
      }
      return t(`amounts.problem.${parsed.problem}`, {
        example: amounts.number(1250),
        groupedExample: amounts.number(123_456),
        max: amounts.number(MAX_AMOUNT_CENTS),
      });
    },

    /** Income has a plus sign, so that colour is not all that sets it apart. */
    flow: (kind: ItemKind, cents: number) =>
      kind === 'income' ? amounts.signedMoney(cents) : amounts.money(cents),

    /** today, tomorrow, in 3 days; nothing for a day that is past or over a week away. */
    soon(day: Day, today: Day): string | undefined {
      const count = countDaysBetween(today, day);
      if (count < 0 || count > SOON_DAYS) return undefined;
      return count === 0 ? t('common.today') : t('common.inDays', { count });
    },
  };
}

export type Format = ReturnType<typeof createFormat>;
