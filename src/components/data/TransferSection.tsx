import { View } from 'react-native';

import type { DataSectionProps } from './useDataTasks';
import { useRootDispatch } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { exportHousehold } from '../../store/thunks/backups';
import { MenuRow } from '../common/MenuRow';
import { SectionTitle } from '../common/SectionTitle';

export function TransferSection({ tasks }: DataSectionProps) {
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const exportFile = (passphrase?: string) => dispatch(exportHousehold(passphrase));

  return (
    <>
      <SectionTitle title={t('data.transfer')} />
      <View>
        <MenuRow
          {...t('data.exportEncrypted', { returnObjects: true })}
          position="first"
          plainIcon="key-outline"
          testID="data-export-encrypted"
          onPress={() => tasks.runWithPassphrase(t('data.export'), exportFile)}
        />
        <MenuRow
          {...t('data.exportPlain', { returnObjects: true })}
          position="middle"
          plainIcon="document-text-outline"
          testID="data-export"
          onPress={() => tasks.run(() => exportFile())}
        />
        <MenuRow
          {...t('data.import', { returnObjects: true })}
          position="last"
          plainIcon="download-outline"
          testID="data-import"
          onPress={tasks.importPicked}
        />
      </View>
    </>
  );
}
