import { StackedScreen } from '../../components/common/Screen';
import { Scroll } from '../../components/common/scrolling';
import { SectionTitle } from '../../components/common/SectionTitle';
import { Segmented } from '../../components/common/Segmented';
import { ThemeGrid } from '../../components/more/ThemeGrid';
import { useRootDispatch, useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectSettings } from '../../store/selectors/household';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { APPEARANCES } from '../../types/settings';

export function ThemesScreen() {
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const settings = useRootSelector(selectSettings);
  return (
    <StackedScreen title={t('more.appearance')}>
      <Scroll>
        <Segmented
          label={t('more.appearance')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`more.appearances.${value}`),
            testID: `appearance-${value}`,
          }))}
          value={settings.appearance}
          onChange={(appearance) => dispatch(settingsChanged({ appearance }))}
        />
        <SectionTitle title={t('more.theme')} />
        <ThemeGrid />
      </Scroll>
    </StackedScreen>
  );
}
