import { useTranslation } from 'react-i18next';

import type { ItemFormProps } from './useItemForm';
import { Button } from '../common/Button';
import { ErrorMessage } from '../common/Note';

/** Save. A text field with an error gets the focus, but the end date cannot, so it is named here. */
export function ItemFormFooter({ form, onSave }: ItemFormProps & { onSave(): void }) {
  const { t } = useTranslation();
  return (
    <>
      {form.errors.endDate && <ErrorMessage>{t('editor.checkEnd')}</ErrorMessage>}
      <Button label={t('common.save')} testID="item-save" onPress={onSave} />
    </>
  );
}
