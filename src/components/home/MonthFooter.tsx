import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/tokens';
import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectMonth } from '../../store/selectors/months';
import type { Month } from '../../types/calendar';
import { LinkButton } from '../common/Button';
import { MonthSettlement } from '../split/MonthSettlement';

interface Props {
  month: Month;
}

/** The part of Home below the month's entries. It follows a month switch after the first paint. */
export function MonthFooter({ month }: Props) {
  return <FooterContent month={useDeferredValue(month)} />;
}

const FooterContent = memo(function FooterContent({ month }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletedCount = useRootSelector((state) => selectMonth(state, month).deleted.length);

  return (
    <View style={styles.container}>
      <MonthSettlement bookedIn={month} />
      {deletedCount > 0 && (
        <LinkButton
          icon="trash-outline"
          label={t('entries.deletedCount', { count: deletedCount })}
          testID="deleted-entries"
          onPress={() => navigation.navigate('DeletedEntries', { month })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingTop: space.md, gap: space.xs },
});
