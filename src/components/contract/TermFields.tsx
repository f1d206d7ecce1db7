import { type Control, useWatch } from 'react-hook-form';

import {
  type ContractChoices,
  type ContractTexts,
  parseContract,
  RENEWALS,
} from './contractValues';
import { findCancelDeadline, suggestTermEndDate } from '../../budget/contracts';
import { useFormat, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { NOTICE_UNITS, type RecurringItem } from '../../types/item';
import { DayField } from '../calendar/CalendarFields';
import { LinkButton } from '../common/Button';
import { ChipChoice } from '../common/Chip';
import { Field } from '../common/Field';
import { Column, Panel } from '../common/layout';
import { Note } from '../common/Note';
import { Segmented } from '../common/Segmented';
import { Text } from '../common/Text';
import { FormText } from '../forms/FormFields';

interface DeadlineProps {
  item: RecurringItem;
  control: Control<ContractTexts>;
  choices: ContractChoices;
}

interface Props extends DeadlineProps {
  onChange(choices: ContractChoices): void;
}

/** A contract's term. Its renewal and notice appear once it has an end. */
export function TermFields({ item, control, choices, onChange }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const { termEndDate } = choices;

  return (
    <>
      <DayField
        label={t('contracts.termEnd')}
        value={termEndDate ?? suggestTermEndDate(item, today)}
        blank={termEndDate ? undefined : t('contracts.noTerm')}
        testID="contract-end"
        onChange={(day) => onChange({ ...choices, termEndDate: day })}
      />
      {termEndDate && (
        <>
          <Field label={t('contracts.renewal')}>
            <ChipChoice
              label={t('contracts.renewal')}
              options={RENEWALS.map((value) => ({
                value,
                label: t(`contracts.renewals.${value}`),
              }))}
              value={choices.renewal}
              onChange={(renewal) => onChange({ ...choices, renewal })}
            />
          </Field>
          {choices.renewal === 'custom' && (
            <FormText
              control={control}
              name="renewalMonths"
              label={t('contracts.renewalMonths')}
              inputMode="numeric"
              selectTextOnFocus
              testID="contract-renewal-months"
            />
          )}
          <Column $gap="sm">
            <FormText
              control={control}
              name="noticeCount"
              label={t('contracts.notice')}
              inputMode="numeric"
              selectTextOnFocus
              testID="contract-notice"
            />
            <Segmented
              label={t('contracts.noticeUnit')}
              options={NOTICE_UNITS.map((value) => ({
                value,
                label: t(`contracts.units.${value}`),
              }))}
              value={choices.noticeUnit}
              onChange={(noticeUnit) => onChange({ ...choices, noticeUnit })}
            />
          </Column>
          <Column>
            <DeadlinePreview item={item} control={control} choices={choices} />
            <LinkButton
              icon="close"
              label={t('contracts.removeTerm')}
              testID="contract-remove"
              onPress={() => onChange({ ...choices, termEndDate: undefined })}
            />
          </Column>
        </>
      )}
    </>
  );
}

function DeadlinePreview({ item, control, choices }: DeadlineProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [noticeCount, renewalMonths] = useWatch({
    control,
    name: ['noticeCount', 'renewalMonths'],
  });
  const contract = parseContract(choices, { noticeCount, renewalMonths });
  if (!contract) return null;

  const deadline = findCancelDeadline({ ...item, contract, trialEndDate: undefined }, today);
  const reason = item.end ? t('contracts.endsAnyway') : t('contracts.deadlinePassed');
  return (
    <Panel accessible testID="contract-preview">
      <Text variant="label">
        {deadline
          ? t('contracts.cancelBy', { day: format.day(deadline.date) })
          : t('contracts.noDeadline')}
      </Text>
      <Note>{deadline ? t('contracts.reminders') : reason}</Note>
    </Panel>
  );
}
