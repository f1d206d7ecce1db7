import { useState } from 'react';
import { BackHandler, ScrollView, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { createThemedStyles } from '../../components/common/createThemedStyles';
import { Logo } from '../../components/common/Logo';
import { Text } from '../../components/common/Text';
import { useBackButton } from '../../components/common/useBackButton';
import { space } from '../../constants/tokens';
import { useRootDispatch } from '../../hooks/store';
import { useUnlockPrompt } from '../../hooks/useUnlockPrompt';
import { useVerifyOwner } from '../../hooks/useVerifyOwner';
import { useTranslation } from '../../i18n/useTranslation';
import { deviceSettingsChanged } from '../../store/slices/deviceSlice';

export function LockScreen({ onUnlock }: { onUnlock(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useRootDispatch();
  const verifyOwner = useVerifyOwner();
  const [lacksDeviceLock, setLacksDeviceLock] = useState(false);

  const showPrompt = useUnlockPrompt(async () => {
    const verdict = await verifyOwner();
    if (verdict === 'confirmed') onUnlock();
    // The phone must say twice that it has no lock: for the notice, and as the user goes on.
    else if (verdict === 'noDeviceLock' && lacksDeviceLock)
      dispatch(deviceSettingsChanged({ lockEnabled: false }));
    else setLacksDeviceLock(verdict === 'noDeviceLock');
  });
  useBackButton(() => BackHandler.exitApp());

  return (
    <ScrollView style={styles.cover} contentContainerStyle={styles.content} testID="lock-screen">
      <Logo size={88} />
      <Text variant="title" align="center" role="heading">
        {t('lock.locked')}
      </Text>
      <Text tone="secondary" align="center">
        {t(lacksDeviceLock ? 'lock.deviceLockGone' : 'lock.howTo')}
      </Text>
      <Button
        style={styles.button}
        label={t(lacksDeviceLock ? 'lock.goOnWithout' : 'lock.unlock')}
        icon="lock-open"
        testID="lock-unlock"
        onPress={showPrompt}
      />
    </ScrollView>
  );
}

/** What the app switcher sees. */
export function LockCover() {
  const styles = useStyles();
  return (
    <View style={[styles.cover, styles.content]} testID="lock-cover">
      <Logo size={88} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    paddingVertical: space.xxl + space.md,
    paddingHorizontal: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
  button: { alignSelf: 'stretch' },
}));
