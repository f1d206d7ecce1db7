import { type Control, type FieldPathByValue, type FieldValues, useWatch } from 'react-hook-form';

import { FormAmount } from './FormFields';
import { useTranslation } from '../../i18n/useTranslation';
import { Half } from '../common/layout';

const MAX_HALF_WIDTH_AMOUNT_LENGTH = 10;

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  testID: string;
}

/** An amount that shares a `Wrap` with another field, until it needs the whole line. */
export function HalfWidthAmount<Values extends FieldValues>({
  control,
  name,
  testID,
}: Props<Values>) {
  const { t } = useTranslation();
  const text: string = useWatch({ control, name });
  return (
    <Half style={text.length > MAX_HALF_WIDTH_AMOUNT_LENGTH && { width: '100%' }}>
      <FormAmount control={control} name={name} label={t('forms.amount')} testID={testID} />
    </Half>
  );
}
