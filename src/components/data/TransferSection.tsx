import { useTranslation } from 'react-i18next';

import type { DataSectionProps } from './useDataTasks';
import { useFormat, useRootDispatch, useRootSelector } from '../../hooks/store';
import { selectDevice } from '../../store/selectors/household';
import { exportHousehold } from '../../store/thunks/backups';
import { revertImport } from '../../store/thunks/importing';
import { MenuRow } from '../common/CardRow';
import { SectionTitle } from '../common/SectionTitle';
import { useConfirm } from '../common/useChoiceDialog';

export function TransferSection({ tasks }: DataSectionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useRootDispatch();
  const confirm = useConfirm();
  const { lastImport } = useRootSelector(selectDevice);
  const reverting = t(lastImport?.undone ? 'importing.redo' : 'importing.undo', {
    returnObjects: true,
  });

  async function revert() {
    if (await confirm(reverting)) await tasks.run(() => dispatch(revertImport()));
  }

  return (
    <>
      <SectionTitle title={t('data.transfer')} />
      <MenuRow
        {...t('data.exportEncrypted', { returnObjects: true })}
        icon="key"
        testID="data-export-encrypted"
        onPress={() =>
          tasks.runWithPassphrase(t('data.export'), (passphrase) =>
            dispatch(exportHousehold(passphrase)),
          )
        }
      />
      <MenuRow
        {...t('data.exportPlain', { returnObjects: true })}
        icon="document-text"
        testID="data-export"
        onPress={() => tasks.run(() => dispatch(exportHousehold()))}
      />
      <MenuRow
        {...t('data.import', { returnObjects: true })}
        icon="download"
        testID="data-import"
        onPress={tasks.importPicked}
      />
      {lastImport && (
        <MenuRow
          icon={lastImport.undone ? 'arrow-redo' : 'arrow-undo'}
          title={reverting.title}
          detail={t('importing.importedAt', { time: format.dayAndTime(lastImport.at) })}
          testID="data-revert"
          onPress={revert}
        />
      )}
    </>
  );
}
