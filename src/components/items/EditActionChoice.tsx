import { useTranslation } from '../../i18n/useTranslation';
import { Segmented } from '../common/Segmented';

export type EditAction = 'change' | 'move' | 'remove';

interface Props {
  actions: readonly EditAction[];
  value: EditAction;
  onChange(action: EditAction): void;
}

/** Selects what a sheet's submit button does, so that a removal also shows its effect first. */
export function EditActionChoice({ actions, ...choiceProps }: Props) {
  const { t } = useTranslation();
  const options = actions.map((value) => ({
    value,
    label: t(`history.actions.${value}`),
    testID: `action-${value}`,
  }));
  return <Segmented label={t('history.action')} options={options} {...choiceProps} />;
}
