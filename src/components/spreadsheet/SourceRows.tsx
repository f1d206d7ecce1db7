import { View } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { ListRow } from '../common/ListRow';

interface Props {
  onPickFile(): void;
  onPasteRows(): void;
}

export function SourceRows({ onPickFile, onPasteRows }: Props) {
  const { t } = useTranslation();
  return (
    <View>
      <ListRow
        {...t('spreadsheet.pick', { returnObjects: true })}
        position="first"
        plainIcon="grid-outline"
        hasChevron
        testID="spreadsheet-import"
        onPress={onPickFile}
      />
      <ListRow
        {...t('spreadsheet.paste', { returnObjects: true })}
        position="last"
        plainIcon="clipboard-outline"
        hasChevron
        testID="spreadsheet-paste"
        onPress={onPasteRows}
      />
    </View>
  );
}
