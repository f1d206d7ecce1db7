import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useTranslation } from '../../i18n/useTranslation';
import { Hatching } from '../charts/Hatching';
import { Row, Wrap } from '../common/layout';
import { Text } from '../common/Text';

/** Says what the line, the solid bars and the hatched bars stand for. */
export function FlowKey() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const marks = [
    {
      label: t('common.kinds.income'),
      mark: <View style={[styles.line, { backgroundColor: colors.income }]} />,
    },
    {
      label: t('common.kinds.expense'),
      mark: <View style={[styles.swatch, { backgroundColor: colors.expense }]} />,
    },
    {
      label: t('common.forecast'),
      mark: <Hatching color={colors.expense} style={styles.swatch} />,
    },
  ];
  return (
    <Wrap aria-hidden style={styles.key}>
      {marks.map(({ label, mark }) => (
        <Row key={label} style={styles.entry}>
          {mark}
          <Text variant="small" tone="secondary">
            {label}
          </Text>
        </Row>
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  key: { justifyContent: 'space-evenly' },
  entry: { gap: 5 },
  line: { width: 14, height: 3 },
  swatch: { width: 12, height: 12 },
});
