import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { shallowEqual } from 'react-redux';
import { object } from 'yup';

import { RefundQuestion } from './RefundQuestion';
import { useLifecycleTexts } from './useLifecycleTexts';
import { pickEarlier } from '../../budget/collections';
import {
  calculateUnusedCents,
  endItemWithDefaultMode,
  suggestEndDate,
} from '../../budget/edits/lifecycle';
import { listPayments } from '../../budget/payments';
import { getFirstOccurrence } from '../../budget/terms';
import { MAX_PAYMENT_COUNT } from '../../constants/limits';
import { useFormat, useRootSelector, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectRoundingUnit } from '../../store/selectors/household';
import type { Day } from '../../types/calendar';
import { END_TYPES, type EndType, type ItemEnd, type RecurringItem } from '../../types/item';
import { DayField } from '../calendar/CalendarFields';
import { ChipChoice } from '../common/Chip';
import { Note } from '../common/Note';
import { FormText } from '../forms/FormFields';
import { parseWholeNumber, wholeNumberRule } from '../forms/rules';
import { ItemEditSheet, type ItemSheetProps } from '../items/ItemEditSheet';

function getInitialChoices(item: RecurringItem, today: Day, offeredDate: Day | undefined) {
  const { end } = item;
  const type = end?.paymentCount && !offeredDate ? 'count' : 'date';
  return {
    type: type as EndType,
    date: offeredDate ?? end?.date ?? suggestEndDate(item, today),
    isRefunded: !!end?.date && end.isRefunded,
  };
}

function getInitialCount(item: RecurringItem, today: Day): number {
  const query = { to: today, limit: MAX_PAYMENT_COUNT, includesSkipped: true };
  return item.end?.paymentCount ?? Math.max(listPayments(item, query).length, 1);
}

/** Sets, corrects or removes the end of an item. */
export function EndSheet({ item, offeredDate, onClose }: ItemSheetProps & { offeredDate?: Day }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const roundingUnit = useRootSelector(selectRoundingUnit);
  const { describeEnd } = useLifecycleTexts();
  const [initialChoices] = useState(() => getInitialChoices(item, today, offeredDate));
  const [choices, setChoices] = useState(initialChoices);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { count: String(getInitialCount(item, today)) },
    resolver: yupResolver(object({ count: wholeNumberRule(t, 1, MAX_PAYMENT_COUNT) })),
  });
  const paymentCount = parseWholeNumber(useWatch({ control, name: 'count' }), 1, MAX_PAYMENT_COUNT);

  const { type, date, isRefunded } = choices;
  const unusedCents = type === 'date' ? calculateUnusedCents(item, date, roundingUnit) : 0;
  const end: ItemEnd | undefined = {
    never: undefined,
    date: { date, isRefunded: isRefunded && unusedCents > 0 },
    count: paymentCount ? { paymentCount } : item.end,
  }[type];
  const edited = shallowEqual(end, item.end) ? item : endItemWithDefaultMode(item, end, today);

  return (
    <ItemEditSheet
      title={t('lifecycle.endTitle', { name: item.name })}
      item={item}
      edited={edited}
      savedMessage={`${item.name}: ${describeEnd(edited)}`}
      isDirty={formState.isDirty || !shallowEqual(choices, initialChoices)}
      handleSubmit={type === 'count' ? handleSubmit : undefined}
      onClose={onClose}
    >
      <ChipChoice
        label={t('lifecycle.end')}
        options={END_TYPES.map((value) => ({
          value,
          label: t(`lifecycle.endTypes.${value}`),
          testID: `end-type-${value}`,
        }))}
        value={type}
        onChange={(value) => setChoices({ ...choices, type: value })}
      />
      {type === 'date' && (
        <DayField
          label={t('lifecycle.lastDay')}
          value={date}
          min={pickEarlier(item.startDate, initialChoices.date)}
          testID="end-date"
          onChange={(value) => setChoices({ ...choices, date: value })}
        />
      )}
      {unusedCents > 0 && (
        <RefundQuestion
          date={date}
          unusedCents={unusedCents}
          isRefunded={isRefunded}
          onChange={(value) => setChoices({ ...choices, isRefunded: value })}
        />
      )}
      {type === 'count' && (
        <>
          <FormText
            control={control}
            name="count"
            label={t('lifecycle.paymentCount')}
            inputMode="numeric"
            selectTextOnFocus
            testID="end-count"
          />
          <Note>
            {t('lifecycle.countedFrom', {
              day: format.longDay(getFirstOccurrence(item).scheduledDate),
            })}
          </Note>
        </>
      )}
    </ItemEditSheet>
  );
}
