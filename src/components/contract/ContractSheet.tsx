import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import {
  type ContractFields,
  createContractSchema,
  getContractChoices,
  getContractTexts,
  parseContract,
} from './contractValues';
import { TermFields } from './TermFields';
import { useTranslation } from '../../i18n/useTranslation';
import type { RecurringItem } from '../../types/item';
import { FormText } from '../forms/FormFields';
import { FormSheet } from '../forms/FormSheet';
import { hasChangedValues } from '../forms/hasChangedValues';

interface Props {
  item: RecurringItem;
  /** For a stored item, which saves each field alone. A new item's sheet has both. */
  onlyField?: keyof ContractFields;
  onClose(fields?: ContractFields): void;
}

export function ContractSheet({ item, onlyField, onClose }: Props) {
  const { t } = useTranslation();
  const initialChoices = getContractChoices(item);
  const [choices, setChoices] = useState(initialChoices);
  const form = useForm({
    defaultValues: getContractTexts(item),
    resolver: yupResolver(createContractSchema(t, choices)),
  });
  const { control, handleSubmit } = form;
  const isDirty = () => hasChangedValues(form) || !shallowEqual(choices, initialChoices);

  const submitFields = handleSubmit((texts) => {
    const fields = {
      contract: parseContract(choices, texts),
      note: texts.note.trim() || undefined,
    };
    onClose(isDirty() ? fields : undefined);
  });

  return (
    <FormSheet
      title={t(onlyField ? `contracts.${onlyField}` : 'contracts.title')}
      isDirty={isDirty}
      submitLabel={t(onlyField ? 'common.save' : 'common.done')}
      onSubmit={submitFields}
      onClose={onClose}
    >
      {onlyField !== 'note' && (
        <TermFields item={item} control={control} choices={choices} onChange={setChoices} />
      )}
      {onlyField !== 'contract' && (
        <FormText
          control={control}
          name="note"
          label={t('contracts.note')}
          placeholder={t('contracts.noteHint')}
          hideLabel={onlyField === 'note'}
          multiline
          style={styles.note}
          autoFocus={onlyField === 'note'}
          testID="contract-note"
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 88, maxHeight: 176, paddingVertical: 12, textAlignVertical: 'top' },
});
