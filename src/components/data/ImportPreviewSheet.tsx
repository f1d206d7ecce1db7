import { HouseholdSummaryCard } from './HouseholdSummaryCard';
import { useTimestampFormat } from './useTimestampFormat';
import { useTranslation } from '../../i18n/useTranslation';
import type { RollbackSnapshot } from '../../services/storage/rollbackRepository';
import type { Timestamp } from '../../types/calendar';
import type { Household } from '../../types/household';
import type { Settings } from '../../types/settings';
import { Button } from '../common/Button';
import { Note } from '../common/Note';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

/** A household that is about to replace the current one. */
export interface Replacement {
  source: 'file' | 'backup' | 'rollback';
  household: Household;
  savedAt?: Timestamp;
  /** The slot of the rollback snapshot, if that is the source. */
  slot?: string;
}

interface Props {
  replacement: Replacement;
  currentSettings: Settings;
  hasCurrentData: boolean;
  /** The rollback snapshot that this replacement deletes. */
  evictedSnapshot?: RollbackSnapshot;
  onClose(isConfirmed?: true): void;
}

export function ImportPreviewSheet({
  replacement: { source, household, savedAt },
  currentSettings,
  hasCurrentData,
  evictedSnapshot,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormat();
  const { language, currency } = household.settings;
  const settingChanges = [
    language !== currentSettings.language && t(`importing.languageChange.${language}`),
    currency !== currentSettings.currency &&
      t('importing.currencyChange', { from: currentSettings.currency, to: currency }),
  ].filter(Boolean);

  const footer = (
    <>
      <Button
        label={t(`importing.sources.${source}.confirm`)}
        testID="import-confirm"
        onPress={() => onClose(true)}
      />
      <Button label={t('common.cancel')} kind="plain" onPress={() => onClose()} />
    </>
  );

  return (
    <Sheet title={t(`importing.sources.${source}.title`)} footer={footer} onClose={onClose}>
      {settingChanges.length > 0 && (
        <Text variant="label" testID="import-changes">
          {settingChanges.join(' ')}
        </Text>
      )}
      <HouseholdSummaryCard household={household} savedAt={savedAt} />
      {hasCurrentData && <Text variant="caption">{t('importing.keepsCurrentData')}</Text>}
      {evictedSnapshot && (
        <Note>{t('importing.evicts', { time: formatTimestamp(evictedSnapshot.replacedAt) })}</Note>
      )}
    </Sheet>
  );
}
