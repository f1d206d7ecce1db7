import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { describeRefusal } from './describeRefusal';
import type { NonEmpty } from '../../budget/collections';
import { useFormat } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { readPastedTables } from '../../services/spreadsheet/readTables';
import type { Table } from '../../types/spreadsheet';
import { FormText } from '../forms/FormFields';
import { FormSheet } from '../forms/FormSheet';
import { hasChangedValues } from '../forms/hasChangedValues';

export function PasteSheet({ onClose }: { onClose(tables?: NonEmpty<Table>): void }) {
  const { t } = useTranslation();
  const { region } = useFormat();
  const form = useForm({ defaultValues: { text: '' } });
  const { control, handleSubmit, setError } = form;

  async function readText({ text }: { text: string }) {
    try {
      onClose(await readPastedTables(text, region.decimalSign));
    } catch (error) {
      const message = text.trim() ? describeRefusal(t, error) : t('spreadsheet.pasteEmpty');
      setError('text', { message });
    }
  }

  return (
    <FormSheet
      title={t('spreadsheet.paste.title')}
      isDirty={() => hasChangedValues(form)}
      submitLabel={t('spreadsheet.showPreview')}
      onSubmit={handleSubmit(readText)}
      onClose={onClose}
    >
      <FormText
        control={control}
        name="text"
        label={t('spreadsheet.pasteLabel')}
        placeholder={t('spreadsheet.pasteExample')}
        multiline
        autoFocus
        autoCorrect={false}
        style={styles.input}
        testID="spreadsheet-text"
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  input: { height: 160, paddingVertical: 12, textAlignVertical: 'top' },
});
