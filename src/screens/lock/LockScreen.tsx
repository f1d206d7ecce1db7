import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { styled } from 'styled-components/native';

import { Button } from '../../components/common/Button';
import { Layer } from '../../components/common/layout';
import { Logo } from '../../components/common/Logo';
import { Text } from '../../components/common/Text';
import { useBackButton } from '../../components/common/useBackButton';
import { space } from '../../constants/tokens';
import { useRootDispatch } from '../../hooks/store';
import { useUnlockPrompt } from '../../hooks/useUnlockPrompt';
import { useVerifyOwner } from '../../hooks/useVerifyOwner';
import { deviceSettingsChanged } from '../../store/slices/deviceSlice';

export function LockScreen({ onUnlock }: { onUnlock(): void }) {
  const { t } = useTranslation();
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
    <Opaque testID="lock-screen">
      <Logo size={88} />
      <Text variant="title" align="center" role="heading">
        {t('lock.locked')}
      </Text>
      <Text tone="secondary" align="center">
        {t(lacksDeviceLock ? 'lock.deviceLockGone' : 'lock.howTo')}
      </Text>
      <Wide
        label={t(lacksDeviceLock ? 'lock.goOnWithout' : 'lock.unlock')}
        icon="lock-open"
        testID="lock-unlock"
        onPress={showPrompt}
      />
    </Opaque>
  );
}

/** What the app switcher sees. */
export function LockCover() {
  return (
    <Opaque testID="lock-cover">
      <Logo size={88} />
    </Opaque>
  );
}

const Opaque = styled(Layer)`
  padding: ${space.xl}px;
  align-items: center;
  justify-content: center;
  gap: ${space.md}px;
  background-color: ${({ theme }) => theme.colors.page};
`;

const Wide = styled(Button)`
  align-self: stretch;
`;
