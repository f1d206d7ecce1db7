import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, ref, string } from 'yup';

import { PassphraseField } from './PassphraseField';
import { MIN_PASSPHRASE_LENGTH as min } from '../../constants/limits';
import { useTranslation } from '../../i18n/useTranslation';
import { normalizePassphrase } from '../../services/backup/encryption';
import { Note } from '../common/Note';
import { FormSheet } from '../forms/FormSheet';
import { hasChangedValues } from '../forms/hasChangedValues';

interface Props {
  submitLabel: string;
  onClose(passphrase?: string): void;
}

const normalised = string().defined().transform(normalizePassphrase);

export function NewPassphraseSheet({ submitLabel, onClose }: Props) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { passphrase: '', again: '' },
    resolver: yupResolver(
      object({
        passphrase: normalised.test(
          'length',
          t('data.passphrase.tooShort', { min }),
          (text) => [...text].length >= min,
        ),
        again: normalised.oneOf([ref('passphrase')], t('data.passphrase.differs')),
      }),
    ),
  });
  const { control, handleSubmit } = form;
  const submit = () => handleSubmit(({ passphrase }) => onClose(passphrase))();

  return (
    <FormSheet
      title={t('data.passphrase.choose')}
      submitLabel={submitLabel}
      isDirty={() => hasChangedValues(form)}
      onSubmit={submit}
      onClose={onClose}
    >
      <Note>{t('data.passphrase.advice', { min })}</Note>
      <PassphraseField
        control={control}
        name="passphrase"
        label={t('data.passphrase.label')}
        testID="passphrase"
      />
      <PassphraseField
        control={control}
        name="again"
        label={t('data.passphrase.again')}
        testID="passphrase-again"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
