import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CategoryTotal } from '../../budget/legend';
import { useFormat } from '../../hooks/store';
import { IconButton } from '../common/IconButton';
import { SectionTitle } from '../common/SectionTitle';

export function CategoryHeading({ category, cents }: CategoryTotal) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <SectionTitle grouped title={category.name} note={money(cents)} />
      </View>
      <IconButton
        icon="create-outline"
        label={t('categories.edit')}
        onPress={() => navigation.navigate('CategoryEditor', { categoryId: category.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  title: { flex: 1 },
});
