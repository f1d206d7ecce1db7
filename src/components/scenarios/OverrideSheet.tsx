import { useFormat } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { LinkButton } from '../common/Button';
import { FormAmount } from '../forms/FormFields';
import { FormSheet } from '../forms/FormSheet';
import { useAmountForm } from '../forms/useAmountForm';

/** The override in cents, or `reset` to remove it. */
export type OverrideResult = number | 'reset';

interface Props {
  name: string;
  realCents: number;
  overrideCents?: number;
  onClose(result?: OverrideResult): void;
}

export function OverrideSheet({ name, realCents, overrideCents, onClose }: Props) {
  const { t } = useTranslation();
  const amount = useFormat().money(realCents);
  const shownCents = overrideCents ?? realCents;
  const { control, isDirty, submitTo } = useAmountForm(shownCents);
  // An override replaces planned price changes too, so an unchanged amount must not create one.
  const submit = submitTo((cents) => onClose(cents === shownCents ? undefined : cents));
  return (
    <FormSheet title={name} isDirty={isDirty} onSubmit={submit} onClose={onClose}>
      <FormAmount
        control={control}
        name="amount"
        label={t('scenarios.amount')}
        testID="override-amount"
        onSubmitEditing={submit}
      />
      {overrideCents !== undefined && (
        <LinkButton
          icon="refresh"
          label={t('entries.reset', { amount })}
          onPress={() => onClose('reset')}
        />
      )}
    </FormSheet>
  );
}
