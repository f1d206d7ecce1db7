import { memoByChoices } from './memoByChoices';
import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectPeople } from '../../store/selectors/household';
import { selectCouple } from '../../store/selectors/split';
import { ChipChoice } from '../common/Chip';
import { Field } from '../common/Field';
import { Column } from '../common/layout';
import { SwitchRow } from '../common/SwitchRow';

export const PersonFields = memoByChoices(
  ['kind', 'personId', 'isShared'],
  function PersonFields({ form }) {
    const { choices, choose } = form;
    const { t } = useTranslation();
    const people = useRootSelector(selectPeople);
    const couple = useRootSelector(selectCouple);
    const label = t(`editor.person.${choices.kind}`);
    return (
      <Column $gap="sm">
        <Field label={label}>
          <ChipChoice
            label={label}
            options={people.map(({ id, name }) => ({ value: id, label: name }))}
            value={choices.personId}
            onChange={(personId) => choose({ personId })}
          />
        </Field>
        {couple && choices.kind === 'expense' && (
          <SwitchRow
            title={t('editor.shared')}
            detail={t('editor.sharedDetail')}
            isOn={choices.isShared}
            testID="item-shared"
            onChange={(isShared) => choose({ isShared })}
          />
        )}
      </Column>
    );
  },
);
