import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { DeferredContent } from '../../components/common/DeferredContent';
import { ListRow } from '../../components/common/ListRow';
import { MenuRow } from '../../components/common/MenuRow';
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
import { useTranslation } from '../../i18n/useTranslation';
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
        <View>
          <MenuRow
            position="first"
            icon="pricetags"
            title={t('categories.title')}
            {...leadingTo('Categories')}
          />
          <MenuRow
            position="middle"
            icon="people"
            title={t('people.title')}
            {...leadingTo('People')}
          />
          <MenuRow
            position="middle"
            icon="swap-horizontal"
            title={t('split.title')}
            {...leadingTo('FairSplit')}
            {...needsPro}
          />
          <MenuRow
            position="last"
            icon="git-branch"
            title={t('scenarios.title')}
            {...leadingTo('Scenarios')}
            {...needsPro}
          />
        </View>

        <SectionTitle title={t('more.privacy')} />
        <View>
          <MenuRow position="first" icon="save" title={t('data.title')} {...leadingTo('Data')} />
          <LockRow />
        </View>

        <SectionTitle title={t('more.settings')} />
        <View>
          <MenuRow
            position="first"
            icon="color-palette"
            title={t('more.appearance')}
            {...leadingTo('Themes')}
          />
          <SettingRows />
          <FirstMonthMenuRow position="last" />
        </View>
        <ReminderHint />

        <DeferredContent>
          <SectionTitle title={t('common.appName')} />
          <View>
            <ProRows />
            <MenuRow
              position="middle"
              icon="code-slash"
              title={t('more.licences')}
              {...leadingTo('Licences')}
            />
            <ListRow
              position="last"
              icon="information-circle"
              title={t('more.version')}
              value={appVersion}
              valueTone="secondary"
            />
          </View>
        </DeferredContent>
      </Scroll>
    </Screen>
  );
}
