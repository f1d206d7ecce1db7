import { StyleSheet, View } from 'react-native';

import { size } from '../../constants/tokens';
import { useFormat } from '../../hooks/store';
import type { ShownMonth } from '../../hooks/useShownMonth';
import { useTranslation } from '../../i18n/useTranslation';
import { usePickers } from '../calendar/usePickers';
import { IconButton } from '../common/IconButton';
import { ScreenTitle } from '../common/Screen';
import { Touchable } from '../common/Touchable';

export function MonthTitle({ month, thisMonth, min, max, showMonth }: ShownMonth) {
  const { t } = useTranslation();
  const format = useFormat();
  const { pickMonth } = usePickers();
  const hint = t('forms.chooseMonth');

  async function openMonthPicker() {
    const pickedMonth = await pickMonth(hint, month, { min, max });
    if (pickedMonth) showMonth(pickedMonth);
  }

  return (
    <View style={styles.row}>
      <View style={styles.spacer} />
      <Touchable
        testID="month-title"
        accessibilityHint={hint}
        style={styles.title}
        onPress={openMonthPicker}
      >
        <ScreenTitle>{format.month(month)}</ScreenTitle>
      </Touchable>
      {month !== thisMonth && (
        <IconButton
          icon="today-outline"
          label={t('home.toThisMonth')}
          testID="month-today"
          style={styles.button}
          onPress={() => showMonth(thisMonth)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: size.target },
  // Balances the button, until a long title needs the space.
  spacer: { width: size.target, flexShrink: 1 },
  title: { flexGrow: 1, maxWidth: '100%', minHeight: size.target, justifyContent: 'center' },
  button: { position: 'absolute', right: 0 },
});
