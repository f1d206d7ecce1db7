import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countAsRunning } from '../../budget/newItem';
import { getFirstOccurrence } from '../../budget/terms';
import { Button, LinkButton } from '../../components/common/Button';
import { Between, Fill, Row } from '../../components/common/layout';
import { Logo } from '../../components/common/Logo';
import { Note, ErrorMessage } from '../../components/common/Note';
import { Screen } from '../../components/common/Screen';
import { Scroll } from '../../components/common/scrolling';
import { SectionTitle } from '../../components/common/SectionTitle';
import { useHouseholdImport } from '../../components/data/useHouseholdImport';
import { buildWholeItem } from '../../components/editor/buildItem';
import { DueDateField } from '../../components/editor/DueDateField';
import { useItemForm } from '../../components/editor/useItemForm';
import { FormAmount, FormText } from '../../components/forms/FormFields';
import { useNameForm } from '../../components/forms/useNameForm';
import { ScheduleField } from '../../components/schedule/ScheduleField';
import { SpreadsheetButton } from '../../components/spreadsheet/SpreadsheetButton';
import { MAX_PERSON_NAME_LENGTH } from '../../constants/limits';
import { useRootDispatch, useRootSelector, useToday } from '../../hooks/store';
import { selectFirstPerson } from '../../store/selectors/household';
import { deviceSettingsChanged } from '../../store/slices/deviceSlice';
import { personSaved } from '../../store/slices/peopleSlice';
import { draftItem, saveItem } from '../../store/thunks/items';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const today = useToday();
  const person = useRootSelector(selectFirstPerson);
  const [income] = useState(() => ({
    ...dispatch(draftItem('income')),
    name: t('welcome.salary'),
  }));
  const personForm = useNameForm(person.name, MAX_PERSON_NAME_LENGTH);
  const incomeForm = useItemForm({
    item: income,
    mode: 'create',
    shown: getFirstOccurrence(income),
  });
  const { importPicked, problem } = useHouseholdImport();

  function finishOnboarding(name: string) {
    if (name !== person.name) dispatch(personSaved({ ...person, name }));
    dispatch(deviceSettingsChanged({ onboarded: true }));
  }

  const submitForms = personForm.submitTo(async (name) => {
    const submission = await incomeForm.validate();
    if (!submission) return;
    const { item } = buildWholeItem(submission.form, submission.texts);
    dispatch(saveItem(countAsRunning(item, today)));
    finishOnboarding(name);
  });
  const skipIncome = personForm.submitTo(finishOnboarding, () => finishOnboarding(person.name));

  const footer = (
    <>
      {problem !== undefined && <ErrorMessage testID="import-error">{problem}</ErrorMessage>}
      <Button label={t('welcome.start')} testID="onboarding-start" onPress={submitForms} />
      <Between>
        <LinkButton label={t('welcome.import')} testID="onboarding-import" onPress={importPicked} />
        <LinkButton label={t('welcome.skip')} testID="onboarding-skip" onPress={skipIncome} />
      </Between>
    </>
  );

  return (
    <Screen title={t('common.appName')} footer={footer}>
      <Scroll form>
        <Row>
          <Logo />
          <Fill>
            <Note>{t('welcome.promise')}</Note>
          </Fill>
        </Row>
        <FormText
          control={personForm.control}
          name="name"
          label={t('welcome.yourName')}
          selectTextOnFocus
          testID="onboarding-name"
        />
        <SectionTitle title={t('welcome.firstIncome')} />
        <FormText
          control={incomeForm.control}
          name="name"
          label={t('forms.name')}
          selectTextOnFocus
        />
        <FormAmount
          control={incomeForm.control}
          name="amount"
          label={t('welcome.amount')}
          testID="onboarding-amount"
          onSubmitEditing={submitForms}
        />
        <DueDateField form={incomeForm} testID="item-start" />
        <ScheduleField
          value={incomeForm.choices.schedule}
          onChange={(schedule) => incomeForm.choose({ schedule })}
        />
        <SpreadsheetButton />
      </Scroll>
    </Screen>
  );
}
