import { SourceRows } from './SourceRows';
import { useSpreadsheetImport } from './useSpreadsheetImport';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../common/Button';
import { usePresent } from '../common/OverlayHost';
import { Sheet } from '../common/Sheet';

/** Offers a file or a paste, and leads to the preview. */
export function SpreadsheetButton() {
  const { t } = useTranslation();
  const present = usePresent();
  const { pickFile, pasteRows } = useSpreadsheetImport();

  async function chooseSource() {
    const source = await present<'file' | 'paste'>((close) => (
      <Sheet title={t('spreadsheet.title')} onClose={close}>
        <SourceRows onPickFile={() => close('file')} onPasteRows={() => close('paste')} />
      </Sheet>
    ));
    if (source === 'file') await pickFile();
    if (source === 'paste') await pasteRows();
  }

  return (
    <Button
      kind="secondary"
      label={t('spreadsheet.title')}
      testID="spreadsheet-start"
      onPress={chooseSource}
    />
  );
}
