import { yupResolver } from '@hookform/resolvers/yup';
import { Controller, useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { boolean, object, string } from 'yup';

import { EntryFormScreen, type EntryScreenProps } from './EntryFormScreen';
import { RestoreForm } from './RestoreForm';
import { getMonth } from '../../budget/calendar';
import { overridePayment } from '../../budget/edits/overrides';
import { changePayment, getPlannedDueDate } from '../../budget/edits/singlePayments';
import { getBookingMonth, isSpread } from '../../budget/entries';
import { isUndated, type Payment } from '../../budget/payments';
import { isPaidManually } from '../../budget/paymentStatus';
import { useFormat } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { Day } from '../../types/calendar';
import { DayField } from '../calendar/CalendarFields';
import { LinkButton } from '../common/Button';
import { Column, Half, Wrap } from '../common/layout';
import { ListRow } from '../common/ListRow';
import { HalfWidthAmount } from '../forms/HalfWidthAmount';
import { hasChangedValues } from '../forms/hasChangedValues';
import { amountRule } from '../forms/rules';
import { DeferredEditPreview } from '../items/DeferredEditPreview';

interface PaymentValues {
  amount: string;
  dueDate: Day;
  isPaid: boolean;
}

interface FieldProps {
  payment: Payment;
  form: UseFormReturn<PaymentValues>;
}

/** Corrects, moves, ticks or skips one payment. */
export function PaymentForm({ payment, ...screenProps }: EntryScreenProps & { payment: Payment }) {
  const { item, key } = payment;
  const { t } = useTranslation();
  const format = useFormat();
  const form = useForm<PaymentValues>({
    values: {
      amount: format.amountInput(payment.amountCents),
      dueDate: payment.dueDate,
      isPaid: !!payment.override?.isPaid,
    },
    resolver: yupResolver(
      object({
        amount: amountRule(format, { allowZero: true }),
        dueDate: string().defined(),
        isPaid: boolean().defined(),
      }),
    ),
  });
  const { control, handleSubmit } = form;

  if (payment.isSkipped) {
    const restored = overridePayment(item, key, { isSkipped: false });
    return <RestoreForm {...screenProps} note={t('entries.skippedNote')} restored={restored} />;
  }

  return (
    <EntryFormScreen
      {...screenProps}
      isDirty={() => hasChangedValues(form)}
      savedMessage={t('entries.paymentSaved')}
      removal={{
        label: t('entries.skip'),
        savedMessage: t('entries.skippedCount', { count: 1 }),
        item: overridePayment(item, key, { isSkipped: true }),
      }}
      onSubmit={(onValid) =>
        handleSubmit(({ amount, ...values }) =>
          onValid(changePayment(payment, { ...values, amountCents: format.centsOf(amount) })),
        )()
      }
    >
      <Column>
        <Wrap $rowGap="md">
          <HalfWidthAmount control={control} name="amount" testID="entry-amount" />
          <Half>
            <Controller
              control={control}
              name="dueDate"
              render={({ field }) => (
                <DayField
                  label={t('entries.dueDate')}
                  value={field.value}
                  blank={
                    isUndated(payment) && field.value === payment.dueDate
                      ? t('schedule.chooseDay')
                      : undefined
                  }
                  testID="entry-date"
                  onChange={field.onChange}
                />
              )}
            />
          </Half>
        </Wrap>
        <ResetLink payment={payment} form={form} />
      </Column>
      {isPaidManually(payment) && (
        <Controller
          control={control}
          name="isPaid"
          render={({ field }) => (
            <ListRow
              title={t('entries.paid')}
              isChecked={field.value}
              testID="entry-paid"
              onPress={() => field.onChange(!field.value)}
            />
          )}
        />
      )}
      <PaymentEffect payment={payment} form={form} />
    </EntryFormScreen>
  );
}

/** Fills in the planned amount and date. They wait for Save, like typed ones. */
function ResetLink({ payment, form }: FieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const plannedDate = getPlannedDueDate(payment);
  const isMoved = payment.dueDate !== plannedDate;
  if (!isMoved && payment.amountCents === payment.plannedCents) return null;

  function resetFields() {
    const options = { shouldValidate: true };
    form.setValue('amount', format.amountInput(payment.plannedCents), options);
    form.setValue('dueDate', plannedDate, options);
  }

  const label = t(isMoved ? 'entries.resetWithDate' : 'entries.reset', {
    amount: format.money(payment.plannedCents),
    day: format.shortDay(plannedDate, payment.dueDate),
  });
  return <LinkButton icon="refresh" label={label} testID="entry-reset" onPress={resetFields} />;
}

/** Previews an input whose effect is not simply its own amount in its own month. */
function PaymentEffect({ payment, form }: FieldProps) {
  const format = useFormat();
  const [amount, dueDate] = useWatch({ control: form.control, name: ['amount', 'dueDate'] });
  const amountCents = format.parseAmount(amount, { allowZero: true }).cents ?? payment.amountCents;
  const needsPreview = isSpread(payment)
    ? amountCents !== payment.amountCents
    : dueDate !== payment.dueDate && getMonth(dueDate) !== getBookingMonth(payment);
  const edited = needsPreview
    ? changePayment(payment, { amountCents, dueDate, isPaid: false })
    : payment.item;
  return <DeferredEditPreview item={payment.item} edited={edited} />;
}
