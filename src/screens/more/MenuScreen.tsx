import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CardRow, MenuRow } from '../../components/common/CardRow';
import { DeferredContent } from '../../components/common/DeferredContent';
import { Screen } from '../../components/common/Screen';
import { Scroll } from '../../components/common/scrolling';
import { SectionTitle } from '../../components/common/SectionTitle';
import { FirstMonthMenuRow } from '../../components/home/FirstMonthRows';
import { LockRow } from '../../components/more/LockRow';
import { ReminderHint } from '../../components/more/ReminderHint';
import { SettingRows } from '../../components/more/SettingRows';
import { ProRows } from '../../components/pro/ProRows';
import { useRootSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { selectProOwned } from '../../store/selectors/household';
import type { MoreRoutes } from '../../types/routes';

export function MenuScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const navigation = useNavigation();
  const needsPro =
    !useRootSelector(selectProOwned) && ({ value: t('pro.badge'), valueTone: 'primary' } as const);

  const leadingTo = (screen: Exclude<keyof MoreRoutes, 'Menu'>) => ({
    detail: t(`more.about.${screen}`),
    testID: `more-${screen.toLowerCase()}`,
    onPress: () => navigation.navigate(screen),
  });

  return (
    <Screen title={t('common.tabs.More')}>
      <Scroll>
        <SectionTitle title={t('more.household')} />
        <MenuRow icon="pricetags" title={t('categories.title')} {...leadingTo('Categories')} />
        <MenuRow icon="people" title={t('people.title')} {...leadingTo('People')} />
        <MenuRow
          icon="swap-horizontal"
          title={t('split.title')}
          {...leadingTo('FairSplit')}
          {...needsPro}
        />
        <MenuRow
          icon="git-branch"
          title={t('scenarios.title')}
          {...leadingTo('Scenarios')}
          {...needsPro}
        />

        <SectionTitle title={t('more.privacy')} />
        <MenuRow icon="save" title={t('data.title')} {...leadingTo('Data')} />
        <LockRow />

        <SectionTitle title={t('more.settings')} />
        <MenuRow icon="color-palette" title={t('more.appearance')} {...leadingTo('Themes')} />
        <SettingRows />
        <ReminderHint />
        <FirstMonthMenuRow />

        <DeferredContent>
          <SectionTitle title={t('common.appName')} />
          <ProRows />
          <MenuRow icon="code-slash" title={t('more.licences')} {...leadingTo('Licences')} />
          <CardRow
            icon="information-circle"
            title={t('more.version')}
            value={appVersion}
            valueTone="secondary"
          />
        </DeferredContent>
      </Scroll>
    </Screen>
  );
}
