import { type ComponentProps, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useTranslation } from '../../i18n/useTranslation';
import { IconButton } from '../common/IconButton';
import { FormText } from '../forms/FormFields';

export function PassphraseField<Values extends FieldValues>(
  props: ComponentProps<typeof FormText<Values>>,
) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  const eye = (
    <IconButton
      icon={isShown ? 'eye-off-outline' : 'eye-outline'}
      label={t(isShown ? 'data.passphrase.hide' : 'data.passphrase.show')}
      tone="secondary"
      onPress={() => setShown(!isShown)}
    />
  );
  return (
    <FormText
      {...props}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      trailing={eye}
    />
  );
}
