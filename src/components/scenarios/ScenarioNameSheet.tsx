import { useTranslation } from 'react-i18next';

import { MAX_SCENARIO_NAME_LENGTH } from '../../constants/limits';
import { FormText } from '../forms/FormFields';
import { FormSheet } from '../forms/FormSheet';
import { useNameForm } from '../forms/useNameForm';

interface Props {
  title: string;
  name: string;
  onClose(name?: string): void;
}

export function ScenarioNameSheet({ title, name, onClose }: Props) {
  const { t } = useTranslation();
  const { control, isDirty, submitTo } = useNameForm(name, MAX_SCENARIO_NAME_LENGTH);
  const submit = submitTo(onClose);
  return (
    <FormSheet title={title} isDirty={isDirty} onSubmit={submit} onClose={onClose}>
      <FormText
        control={control}
        name="name"
        label={t('forms.name')}
        autoFocus
        testID="scenario-name"
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
