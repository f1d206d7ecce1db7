import { getTrialEndDate } from './buildItem';
import { applyDueDate } from './DueDateField';
import { listLaterPricePayments } from './itemRules';
import { type ItemChoices, PRICE_TYPES } from './itemValues';
import { type ItemFormProps, useItemTexts } from './useItemForm';
import { shiftDay } from '../../budget/calendar';
import { pickLater } from '../../budget/collections';
import { LAST_DAY } from '../../constants/limits';
import { useTranslation } from '../../i18n/useTranslation';
import { usePickers } from '../calendar/usePickers';
import { ChipChoice } from '../common/Chip';
import { Field, PickerField } from '../common/Field';
import { Column, Half, Wrap } from '../common/layout';
import { Note } from '../common/Note';
import { FormAmount } from '../forms/FormFields';
import { usePaymentPicker } from '../schedule/usePaymentPicker';

/** A promotion that ends, or a free trial before the first payment. */
export function LaterPriceFields({ form }: ItemFormProps) {
  const { t } = useTranslation();
  const { pickDay } = usePickers();
  const { format, today } = form;
  const { kind, priceType, schedule } = form.choices;
  const trialEndDate = getTrialEndDate(schedule.anchorDate);
  const types = PRICE_TYPES.filter(
    (type) => type !== 'trial' || kind === 'expense' || type === priceType,
  );

  async function pickTrialEnd() {
    const initialDate = pickLater(trialEndDate, today);
    const maxDate = shiftDay(LAST_DAY, -1);
    const date = await pickDay(t('editor.price.trialEnd'), initialDate, undefined, maxDate);
    if (date) form.choose({ priceType: 'trial', schedule: applyDueDate(form, shiftDay(date, 1)) });
  }

  function choosePriceType(type: ItemChoices['priceType']) {
    if (type === 'trial') void pickTrialEnd();
    else form.choose({ priceType: type });
  }

  return (
    <Column $gap="sm">
      <Field label={t('editor.price.label')}>
        <ChipChoice
          label={t('editor.price.label')}
          options={types.map((value) => ({
            value,
            label: t(`editor.price.types.${value}`),
            testID: `item-price-${value}`,
          }))}
          value={priceType}
          onChange={choosePriceType}
        />
      </Field>
      {priceType === 'promotion' && (
        <Wrap $rowGap="md">
          <Half>
            <FormAmount
              control={form.control}
              name="laterAmount"
              label={t('editor.price.laterAmount')}
              testID="item-later-amount"
            />
          </Half>
          <Half>
            <LaterPriceStartField form={form} />
          </Half>
        </Wrap>
      )}
      {priceType === 'trial' && (
        <>
          <PickerField
            label={t('editor.price.trialEnd')}
            value={format.day(trialEndDate)}
            icon={null}
            testID="item-trial-end"
            onPress={pickTrialEnd}
          />
          <Note>{t('editor.price.trialNote', { day: format.longDay(schedule.anchorDate) })}</Note>
        </>
      )}
    </Column>
  );
}

function LaterPriceStartField({ form }: ItemFormProps) {
  const { t } = useTranslation();
  const pickPayment = usePaymentPicker();
  const { payments, chosen } = listLaterPricePayments(form, useItemTexts(form));

  async function openPicker() {
    const payment = await pickPayment(t('editor.price.from'), payments, chosen?.key);
    if (payment) form.choose({ laterPriceKey: payment.key });
  }

  return (
    <PickerField
      label={t('editor.price.from')}
      value={chosen ? form.format.day(chosen.scheduledDate) : t('editor.price.choose')}
      error={form.choiceErrors.laterPriceKey}
      icon={null}
      testID="item-later-from"
      onPress={openPicker}
    />
  );
}
