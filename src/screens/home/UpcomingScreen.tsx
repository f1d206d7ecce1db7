import { IconButton } from '../../components/common/IconButton';
import { usePresent } from '../../components/common/OverlayHost';
import { PressGuard } from '../../components/common/PressGuard';
import { StackedScreen } from '../../components/common/Screen';
import { PaydaySheet } from '../../components/upcoming/PaydaySheet';
import { UpcomingList } from '../../components/upcoming/UpcomingList';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../types/routes';

export function UpcomingScreen({ route, navigation }: ScreenProps<'Upcoming'>) {
  const { periodIndex } = route.params;
  const { t } = useTranslation();
  const present = usePresent();
  const showFromToday = () => navigation.setParams({ periodIndex: 0 });

  return (
    <StackedScreen
      title={t('upcoming.title')}
      right={
        <IconButton
          icon="options-outline"
          label={t('upcoming.payday.choose')}
          testID="choose-payday"
          onPress={() =>
            present((close) => <PaydaySheet onSaved={showFromToday} onClose={close} />)
          }
        />
      }
    >
      <UpcomingList firstIndex={periodIndex} onShowFromToday={showFromToday} />
      <PressGuard key={periodIndex} />
    </StackedScreen>
  );
}
