import { styled, useTheme } from 'styled-components/native';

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
  const columnCount = useHasLargeText() ? 2 : 4;
  const current = useRootSelector(({ settings, device }) =>
    accentOf(settings.themeId, device.proOwned),
  );

  return (
    <Grid role="radiogroup" aria-label={t('more.theme')}>
      {ACCENTS.map((accent) => (
        <Cell
          key={accent.id}
          role="radio"
          aria-checked={accent === current}
          style={{ width: `${100 / columnCount}%` }}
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
        </Cell>
      ))}
    </Grid>
  );
}

const Grid = styled.View`
  flex-flow: row wrap;
`;

const Cell = styled(Touchable)`
  padding: ${space.sm}px 0;
  align-items: center;
  gap: ${space.xs}px;
`;
