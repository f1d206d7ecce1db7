import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { IconButton } from '../common/IconButton';
import { SectionTitle } from '../common/SectionTitle';

interface Props {
  categoryId: string;
  title: string;
  note?: string;
}

/** A section title with a button that opens the category's editor. */
export function CategoryHeading({ categoryId, title, note }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <SectionTitle grouped title={title} note={note} />
      </View>
      <IconButton
        icon="create-outline"
        label={t('categories.edit')}
        onPress={() => navigation.navigate('CategoryEditor', { categoryId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  title: { flex: 1 },
});
