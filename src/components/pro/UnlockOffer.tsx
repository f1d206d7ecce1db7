import { useEffect } from 'react';

import { useBillingRequest } from './useBillingRequest';
import { useRootSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { selectProOwned } from '../../store/selectors/household';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/layout';
import { Note, ErrorMessage } from '../common/Note';
import { Text } from '../common/Text';

const BENEFITS = ['analytics', 'scenarios', 'split', 'extras'] as const;

/** What Pro brings, and the two ways to get it. */
export function UnlockOffer({ onOwned }: { onOwned?(): void }) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { pendingMethod, sendRequest } = useBillingRequest();
  const proOwned = useRootSelector(selectProOwned);

  // A purchase can complete after its request has timed out.
  useEffect(() => {
    if (proOwned) onOwned?.();
  }, [proOwned, onOwned]);

  return (
    <Column $gap="sm" testID="unlock-offer">
      {BENEFITS.map((benefit) => (
        <Row key={benefit}>
          <Icon name="checkmark-circle" size={20} tone="primary" />
          <Text variant="caption">{t(`pro.benefits.${benefit}`)}</Text>
        </Row>
      ))}
      <Note>{t('pro.oneTime')}</Note>
      {billing ? (
        <>
          <Button
            label={t('pro.buy')}
            busy={pendingMethod === 'purchasePro'}
            disabled={!!pendingMethod}
            testID="pro-buy"
            onPress={() => sendRequest('purchasePro')}
          />
          <Button
            label={t('pro.restore')}
            kind="secondary"
            busy={pendingMethod === 'restore'}
            disabled={!!pendingMethod}
            onPress={() => sendRequest('restore')}
          />
        </>
      ) : (
        <ErrorMessage>{t('pro.noStore')}</ErrorMessage>
      )}
    </Column>
  );
}
