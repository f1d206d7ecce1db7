import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/store';
import { LinkButton } from '../common/Button';
import { FormAmount } from '../forms/FormFields';
import { FormSheet } from '../forms/FormSheet';
import { useAmountForm } from '../forms/useAmountForm';

/** The override in cents, or `reset` to remove it. */
export type OverrideResult = number | 'reset';

interface Props {
  name: string;
  realCents: number;
  override?: number;
  onClose(result?: OverrideResult): void;
}

export function OverrideSheet({ name, realCents, override, onClose }: Props) {
  const { t } = useTranslation();
  const amount = useFormat().money(realCents);
  const { control, isDirty, submitTo } = useAmountForm(override ?? realCents);
  const submit = submitTo(onClose);
  return (
    <FormSheet title={name} isDirty={isDirty} onSubmit={submit} onClose={onClose}>
      <FormAmount
        control={control}
        name="amount"
        label={t('scenarios.amount')}
        testID="override-amount"
        onSubmitEditing={submit}
      />
      {override !== undefined && (
        <LinkButton
          icon="refresh"
          label={t('entries.reset', { amount })}
          onPress={() => onClose('reset')}
        />
      )}
    </FormSheet>
  );
}
