import { useForm } from 'react-hook-form';

import { describeError } from './describeError';
import { PassphraseField } from './PassphraseField';
import { useTranslation } from '../../i18n/useTranslation';
import type { Household } from '../../types/household';
import { Button } from '../common/Button';
import { Note, ErrorMessage } from '../common/Note';
import { Sheet } from '../common/Sheet';

interface Props {
  unlock(passphrase: string): Promise<Household>;
  onClose(household?: Household): void;
}

/** Asks for an encrypted file's passphrase until it is right or the user gives up. */
export function DecryptSheet({ unlock, onClose }: Props) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { passphrase: '' },
  });
  const { errors, isSubmitting } = formState;

  const submit = () =>
    handleSubmit(({ passphrase }) =>
      unlock(passphrase).then(onClose, (error: unknown) =>
        setError('root', { message: describeError(t, error) }),
      ),
    )();

  return (
    <Sheet
      title={t('importing.encrypted')}
      footer={
        <Button
          label={t('importing.open')}
          busy={isSubmitting}
          testID="sheet-submit"
          onPress={submit}
        />
      }
      onClose={onClose}
    >
      <Note>{t('importing.enterPassphrase')}</Note>
      <PassphraseField
        control={control}
        name="passphrase"
        label={t('data.passphrase.label')}
        testID="passphrase"
        onSubmitEditing={submit}
      />
      {errors.root && <ErrorMessage testID="import-error">{errors.root.message}</ErrorMessage>}
    </Sheet>
  );
}
