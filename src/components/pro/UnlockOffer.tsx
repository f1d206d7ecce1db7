import { useTranslation } from 'react-i18next';

import { useStoreRequest } from './useStoreRequest';
import { useServices } from '../../hooks/useServices';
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
  const { pending, send } = useStoreRequest(onOwned);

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
            busy={pending === 'purchasePro'}
            disabled={!!pending}
            testID="pro-buy"
            onPress={() => send('purchasePro')}
          />
          <Button
            label={t('pro.restore')}
            kind="secondary"
            busy={pending === 'restore'}
            disabled={!!pending}
            onPress={() => send('restore')}
          />
        </>
      ) : (
        <ErrorMessage>{t('pro.noStore')}</ErrorMessage>
      )}
    </Column>
  );
}
