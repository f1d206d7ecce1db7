import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/common/IconButton';
import { usePresent } from '../../components/common/OverlayHost';
import { StackedScreen } from '../../components/common/Screen';
import { PaydaySheet } from '../../components/upcoming/PaydaySheet';
import { UpcomingList } from '../../components/upcoming/UpcomingList';

export function UpcomingScreen() {
  const { t } = useTranslation();
  const present = usePresent();
  return (
    <StackedScreen
      title={t('upcoming.title')}
      right={
        <IconButton
          icon="options-outline"
          label={t('upcoming.payday.choose')}
          testID="choose-payday"
          onPress={() => present((close) => <PaydaySheet onClose={close} />)}
        />
      }
    >
      <UpcomingList />
    </StackedScreen>
  );
}
