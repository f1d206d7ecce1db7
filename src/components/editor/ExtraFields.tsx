import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderFields } from './ReminderFields';
import type { ItemFormProps } from './useItemForm';
import { useRootSelector, useToday } from '../../hooks/store';
import { selectPeople } from '../../store/selectors/household';
import { selectCouple } from '../../store/selectors/split';
import { DayField } from '../calendar/CalendarFields';
import { LinkButton } from '../common/Button';
import { ChipChoice } from '../common/Chip';
import { Field } from '../common/Field';
import { Column } from '../common/layout';
import { SwitchRow } from '../common/SwitchRow';

/** The fields that most items do without. They are folded away until one of them matters. */
export function ExtraFields({
  form,
  offersReminder,
}: ItemFormProps & { offersReminder?: boolean }) {
  const { values, errors, set } = form;
  const { t } = useTranslation();
  const today = useToday();
  const people = useRootSelector(selectPeople);
  const couple = useRootSelector(selectCouple);
  const [isOpen, setOpen] = useState(
    values.endDate !== null || people.length > 1 || !!values.remind,
  );
  const reminder = offersReminder && (isOpen || form.edited.remind) && (
    <ReminderFields form={form} onToggle={() => setOpen(true)} />
  );

  return (
    <>
      {isOpen ? (
        <>
          <Column>
            <DayField
              label={t('editor.endDate')}
              value={values.endDate ?? (values.startDate > today ? values.startDate : today)}
              blank={values.endDate ? undefined : t('editor.noEnd')}
              error={errors.endDate?.message}
              testID="item-end"
              onChange={(endDate) => set({ endDate })}
            />
            {values.endDate !== null && (
              <LinkButton
                icon="close"
                label={t('editor.removeEnd')}
                testID="item-end-remove"
                onPress={() => set({ endDate: null })}
              />
            )}
          </Column>
          <Field label={t(`editor.person.${values.kind}`)}>
            <ChipChoice
              label={t(`editor.person.${values.kind}`)}
              options={people.map(({ id, name }) => ({ value: id, label: name }))}
              value={values.personId}
              onChange={(personId) => set({ personId })}
            />
          </Field>
          {couple && values.kind === 'expense' && (
            <SwitchRow
              title={t('editor.shared')}
              detail={t('editor.sharedDetail')}
              isOn={values.shared}
              testID="item-shared"
              onChange={(shared) => set({ shared })}
            />
          )}
        </>
      ) : (
        <LinkButton
          icon="chevron-down"
          label={t(offersReminder && !reminder ? 'editor.extrasWithReminder' : 'editor.extras')}
          testID="item-extras"
          onPress={() => setOpen(true)}
        />
      )}
      {reminder}
    </>
  );
}
