import { useState } from 'react';

import { MAX_PERSON_NAME_LENGTH } from '../../constants/limits';
import { useRootDispatch, useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectPeople } from '../../store/selectors/household';
import { personSaved } from '../../store/slices/peopleSlice';
import type { Person } from '../../types/household';
import { PaletteChoice } from '../colors/PaletteChoice';
import { FormText } from '../forms/FormFields';
import { FormSheet } from '../forms/FormSheet';
import { useNameForm } from '../forms/useNameForm';

interface Props {
  title: string;
  person: Person;
  onClose(): void;
}

export function PersonSheet({ title, person, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const others = useRootSelector(selectPeople).filter(({ id }) => id !== person.id);
  const [color, setColor] = useState(person.color);
  const { control, isDirty, submitTo } = useNameForm(
    person.name,
    MAX_PERSON_NAME_LENGTH,
    others.map(({ name }) => name),
  );

  function save(name: string) {
    dispatch(personSaved({ ...person, name, color }));
    onClose();
  }

  return (
    <FormSheet
      title={title}
      isDirty={() => isDirty() || color !== person.color}
      onSubmit={submitTo(save)}
      onClose={onClose}
    >
      <FormText control={control} name="name" label={t('forms.name')} testID="person-name" />
      <PaletteChoice value={color} onChange={setColor} />
    </FormSheet>
  );
}
