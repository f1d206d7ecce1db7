import { View } from 'react-native';

import { useFormat } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { Day } from '../../types/calendar';
import { Field } from '../common/Field';
import { RadioRow } from '../common/RadioRow';

interface Props {
  date: Day;
  /** The part of the last bill that falls after `date`. */
  unusedCents: number;
  isRefunded: boolean;
  onChange(isRefunded: boolean): void;
}

export function RefundQuestion({ date, unusedCents, isRefunded, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const question = t('lifecycle.refund.question', { amount: format.money(unusedCents) });
  return (
    <Field label={question}>
      <View role="radiogroup" aria-label={question}>
        <RadioRow
          label={t('lifecycle.refund.no')}
          detail={t('lifecycle.refund.noDetail', { month: format.month(date) })}
          isSelected={!isRefunded}
          testID="refund-no"
          onPress={() => onChange(false)}
        />
        <RadioRow
          label={t('lifecycle.refund.yes')}
          detail={t('lifecycle.refund.yesDetail')}
          isSelected={isRefunded}
          testID="refund-yes"
          onPress={() => onChange(true)}
        />
      </View>
    </Field>
  );
}
