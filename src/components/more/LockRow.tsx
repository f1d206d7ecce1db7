import { useRootDispatch, useRootSelector } from '../../hooks/store';
import { useVerifyOwner } from '../../hooks/useVerifyOwner';
import { useTranslation } from '../../i18n/useTranslation';
import { deviceSettingsChanged } from '../../store/slices/deviceSlice';
import { showNotice } from '../common/notices';
import { SwitchRow } from '../common/SwitchRow';

export function LockRow() {
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const verifyOwner = useVerifyOwner();
  const isOn = useRootSelector((state) => state.device.lockEnabled);

  async function change(lockEnabled: boolean) {
    const verdict = await verifyOwner();
    const isNoLossOfProtection = verdict === 'noDeviceLock' && !lockEnabled;
    if (verdict === 'confirmed' || isNoLossOfProtection)
      dispatch(deviceSettingsChanged({ lockEnabled }));
    else showNotice(t(`lock.${verdict}`));
  }

  return (
    <SwitchRow
      position="last"
      icon="lock-closed"
      title={t('lock.title')}
      detail={t('lock.detail')}
      isOn={isOn}
      testID="lock-toggle"
      onChange={change}
    />
  );
}
