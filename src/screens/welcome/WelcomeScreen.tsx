import { Button, LinkButton } from '../../components/common/Button';
import { Between, Fill, Half, Row, Wrap } from '../../components/common/layout';
import { Logo } from '../../components/common/Logo';
import { Note, ErrorMessage } from '../../components/common/Note';
import { Screen } from '../../components/common/Screen';
import { Scroll } from '../../components/common/scrolling';
import { SectionTitle } from '../../components/common/SectionTitle';
import { useConfirm } from '../../components/common/useChoiceDialog';
import { useHouseholdImport } from '../../components/data/useHouseholdImport';
import { FormText } from '../../components/forms/FormFields';
import { useNameForm } from '../../components/forms/useNameForm';
import { SpreadsheetButton } from '../../components/spreadsheet/SpreadsheetButton';
import { IncomeFields } from '../../components/welcome/IncomeFields';
import { useIncomeForm } from '../../components/welcome/useIncomeForm';
import { MAX_PERSON_NAME_LENGTH } from '../../constants/limits';
import { useFormat, useRootDispatch, useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectFirstPerson } from '../../store/selectors/household';
import { finishOnboarding } from '../../store/thunks/setup';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useRootDispatch();
  const confirm = useConfirm();
  const person = useRootSelector(selectFirstPerson);
  const personForm = useNameForm(person.name, MAX_PERSON_NAME_LENGTH);
  const incomeForm = useIncomeForm();
  const { importPicked, problem } = useHouseholdImport();
  // A picker cannot take the focus, so its error is shown where it is always in view.
  const paydayError = incomeForm.formState.errors.schedule?.message;

  const submitForms = personForm.submitTo((personName) =>
    incomeForm.handleSubmit(({ name, amount, schedule }) => {
      const amountCents = format.centsOf(amount);
      dispatch(finishOnboarding(personName, { kind: 'income', name, amountCents, schedule }));
    })(),
  );

  const submitName = personForm.submitTo(
    (personName) => dispatch(finishOnboarding(personName)),
    () => dispatch(finishOnboarding(person.name)),
  );

  async function skipIncome() {
    const hasAmount = incomeForm.getValues('amount').trim() !== '';
    if (hasAmount && !(await confirm(t('welcome.confirmSkip', { returnObjects: true })))) return;
    await submitName();
  }

  const footer = (
    <>
      {problem !== undefined && <ErrorMessage testID="import-error">{problem}</ErrorMessage>}
      {paydayError && <ErrorMessage testID="payday-error">{paydayError}</ErrorMessage>}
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
        <SectionTitle title={t('welcome.firstIncome')} />
        <IncomeFields control={incomeForm.control} />
        <Wrap $rowGap="md">
          <Half>
            <FormText
              control={incomeForm.control}
              name="name"
              label={t('welcome.incomeName')}
              selectTextOnFocus
            />
          </Half>
          <Half>
            <FormText
              control={personForm.control}
              name="name"
              label={t('welcome.yourName')}
              selectTextOnFocus
              testID="onboarding-name"
            />
          </Half>
        </Wrap>
        <SpreadsheetButton />
      </Scroll>
    </Screen>
  );
}
