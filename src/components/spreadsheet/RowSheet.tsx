import { shortenCell } from './describeRow';
import { RowTimingFields } from './RowTimingFields';
import { useRowForm } from './useRowForm';
import { useTranslation } from '../../i18n/useTranslation';
import type { ItemDraft } from '../../services/spreadsheet/draft';
import type { ImportTarget, PreviewRow } from '../../services/spreadsheet/preview';
import { ITEM_KINDS } from '../../types/item';
import { Column } from '../common/layout';
import { Note } from '../common/Note';
import { Segmented } from '../common/Segmented';
import { Text } from '../common/Text';
import { FormAmount, FormText } from '../forms/FormFields';
import { FormSheet } from '../forms/FormSheet';

interface Props {
  row: PreviewRow;
  target: ImportTarget;
  onClose(correction?: Partial<ItemDraft>): void;
}

export function RowSheet({ row, target, onClose }: Props) {
  const { t } = useTranslation();
  const form = useRowForm(row, target.format);
  const { control } = form;

  return (
    <FormSheet
      title={t('spreadsheet.rowNumber', { number: row.source.number })}
      isDirty={() => form.isDirty}
      submitLabel={t('common.done')}
      onSubmit={form.submitTo(onClose)}
      onClose={onClose}
    >
      <Column $gap="xs">
        <Text variant="label">{t('spreadsheet.inYourList')}</Text>
        <Note>{row.source.cells.filter(Boolean).map(shortenCell).join(' · ')}</Note>
      </Column>
      <Segmented
        label={t('spreadsheet.role.kind')}
        options={ITEM_KINDS.map((value) => ({ value, label: t(`common.kind.${value}`) }))}
        value={form.draft.kind}
        onChange={(kind) => form.setFields({ kind })}
      />
      <FormText
        control={control}
        name="name"
        label={t('forms.name')}
        testID="spreadsheet-row-name"
      />
      <FormAmount
        control={control}
        name="amount"
        label={t('forms.amount')}
        leading={
          <Text tone="secondary" aria-hidden style={{ flexShrink: 0 }}>
            {target.format.currencySign}
          </Text>
        }
        testID="spreadsheet-row-amount"
      />
      <RowTimingFields form={form} target={target} />
      {row.draft.note !== '' && (
        <FormText control={control} name="note" label={t('spreadsheet.role.note')} multiline />
      )}
    </FormSheet>
  );
}
