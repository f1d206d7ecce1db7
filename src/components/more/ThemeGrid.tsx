import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { accentOf, ACCENTS } from '../../constants/themes';
import { space } from '../../constants/tokens';
import { useRootDispatch, useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { Disc } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useHasLargeText } from '../common/useFontScale';
import { useRequirePro } from '../pro/useRequirePro';

export function ThemeGrid() {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const dispatch = useRootDispatch();
  const requirePro = useRequirePro();
  const widthStyle = useHasLargeText() ? styles.halfWidth : styles.quarterWidth;
  const current = useRootSelector(({ settings, device }) =>
    accentOf(settings.themeId, device.proOwned),
  );

  return (
    <View role="radiogroup" aria-label={t('more.theme')} style={styles.grid}>
      {ACCENTS.map((accent) => (
        <Touchable
          key={accent.id}
          role="radio"
          aria-checked={accent === current}
          style={[styles.cell, widthStyle]}
          testID={`theme-${accent.id}`}
          onPress={async () =>
            (!accent.isPro || (await requirePro())) &&
            dispatch(settingsChanged({ themeId: accent.id }))
          }
        >
          <Disc
            color={accent[scheme]}
            size={52}
            icon={accent === current ? 'checkmark' : undefined}
          />
          <Text variant={accent === current ? 'tag' : 'small'} align="center">
            {t(`more.themes.${accent.id}`)}
          </Text>
          {accent.isPro && (
            <Text variant="tag" tone="primary">
              {t('pro.badge')}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { paddingVertical: space.sm, alignItems: 'center', gap: space.xs },
  halfWidth: { width: '50%' },
  quarterWidth: { width: '25%' },
});
