import type { ItemFormProps } from './useItemForm';
import { useTranslation } from '../../i18n/useTranslation';
import { SwitchRow } from '../common/SwitchRow';

export function ManualPaymentField({ form: { choices, choose } }: ItemFormProps) {
  const { t } = useTranslation();
  if (choices.kind !== 'expense') return null;
  return (
    <SwitchRow
      title={t('editor.paidManually')}
      detail={t('editor.paidManuallyDetail')}
      isOn={choices.isPaidManually}
      testID="item-manual"
      onChange={(isPaidManually) => choose({ isPaidManually })}
    />
  );
}
