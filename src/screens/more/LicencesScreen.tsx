import { useNavigation } from '@react-navigation/native';

import { getRowPosition } from '../../components/common/ListRow';
import { MenuRow } from '../../components/common/MenuRow';
import { StackedScreen } from '../../components/common/Screen';
import { List } from '../../components/common/scrolling';
import licences from '../../constants/licences.json';
import { useTranslation } from '../../i18n/useTranslation';

export function LicencesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackedScreen title={t('more.licences')}>
      <List
        grouped
        data={licences.packages}
        renderItem={({ item: { name, licence }, index }) => (
          <MenuRow
            position={getRowPosition(index, licences.packages.length)}
            title={name}
            detail={licence}
            testID="licence-row"
            onPress={() => navigation.navigate('Licence', { name })}
          />
        )}
      />
    </StackedScreen>
  );
}
