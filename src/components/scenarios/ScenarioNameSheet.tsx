import { MAX_SCENARIO_NAME_LENGTH } from '../../constants/limits';
import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectScenarios } from '../../store/selectors/scenarios';
import type { Scenario } from '../../types/scenario';
import { FormText } from '../forms/FormFields';
import { FormSheet } from '../forms/FormSheet';
import { useNameForm } from '../forms/useNameForm';

interface Props {
  title: string;
  /** Absent for a new scenario. */
  scenario?: Scenario;
  onClose(name?: string): void;
}

export function ScenarioNameSheet({ title, scenario, onClose }: Props) {
  const { t } = useTranslation();
  const takenNames = useRootSelector(selectScenarios)
    .filter(({ id }) => id !== scenario?.id)
    .map(({ name }) => name);
  const { control, isDirty, submitTo } = useNameForm(
    scenario?.name ?? '',
    MAX_SCENARIO_NAME_LENGTH,
    takenNames,
  );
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
