import { buildWholeItem } from './buildItem';
import { DueDateField } from './DueDateField';
import { type ItemFormProps, useItemTexts } from './useItemForm';
import { sumBy } from '../../budget/collections';
import { listPayments } from '../../budget/payments';
import { MAX_PAYMENT_COUNT } from '../../constants/limits';
import { useTranslation } from '../../i18n/useTranslation';
import { END_TYPES, type EndType } from '../../types/item';
import { DayField } from '../calendar/CalendarFields';
import { usePickers } from '../calendar/usePickers';
import { ChipChoice } from '../common/Chip';
import { Field } from '../common/Field';
import { Column, Half, Wrap } from '../common/layout';
import { Note } from '../common/Note';
import { FormText } from '../forms/FormFields';

export function EndFields({ form }: ItemFormProps) {
  const { t } = useTranslation();
  const { pickDay } = usePickers();
  const { anchorDate } = form.choices.schedule;
  const { endType, endDate = anchorDate } = form.choices;

  async function chooseEndType(type: EndType) {
    if (type !== 'date') return form.choose({ endType: type });
    const date = await pickDay(t('editor.end.date'), endDate, anchorDate);
    if (date) form.choose({ endType: type, endDate: date });
  }

  return (
    <Column $gap="sm">
      <Field label={t('editor.end.label')}>
        <ChipChoice
          label={t('editor.end.label')}
          options={END_TYPES.map((value) => ({
            value,
            label: t(`editor.end.types.${value}`),
            testID: `item-end-${value}`,
          }))}
          value={endType}
          onChange={chooseEndType}
        />
      </Field>
      {endType === 'date' && (
        <DayField
          label={t('editor.end.date')}
          value={endDate}
          min={anchorDate}
          error={form.choiceErrors.endDate}
          testID="item-end"
          onChange={(date) => form.choose({ endDate: date })}
        />
      )}
      {endType === 'count' && (
        <Wrap $rowGap="md">
          <Half>
            <FormText
              control={form.control}
              name="paymentCount"
              label={t('editor.end.count')}
              inputMode="numeric"
              testID="item-payment-count"
            />
          </Half>
          <Half>
            <DueDateField form={form} testID="item-first-payment" />
          </Half>
        </Wrap>
      )}
      {endType !== 'never' && <PaymentTotal form={form} />}
    </Column>
  );
}

function PaymentTotal({ form }: ItemFormProps) {
  const { t } = useTranslation();
  const { item } = buildWholeItem(form, useItemTexts(form));
  const payments = listPayments(item, { limit: MAX_PAYMENT_COUNT + 1 });
  const last = payments.at(-1);
  if (!last || payments.length === 1 || payments.length > MAX_PAYMENT_COUNT) return null;
  return (
    <Note testID="item-total">
      {t('editor.end.total', {
        count: payments.length,
        amount: form.format.money(sumBy(payments, ({ amountCents }) => amountCents)),
        day: form.format.day(last.dueDate),
      })}
    </Note>
  );
}
