import { useTimestampFormat } from './useTimestampFormat';
import { useTranslation } from '../../i18n/useTranslation';
import type { Timestamp } from '../../types/calendar';
import type { Household } from '../../types/household';
import { ITEM_KINDS } from '../../types/item';
import { Card } from '../common/Card';
import { FigureLine } from '../common/FigureLine';
import { Column } from '../common/layout';

interface Props {
  household: Household;
  /** If undefined, the time of the last change to an item is shown instead. */
  savedAt?: Timestamp;
}

export function HouseholdSummaryCard({ household, savedAt }: Props) {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormat();
  const { people, recurringItems, categories, scenarios } = household;
  const timestamp =
    savedAt ??
    recurringItems.reduce((latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest), '');
  const counts = ITEM_KINDS.map((kind) => ({
    label: t(`common.kinds.${kind}`) as string,
    count: recurringItems.filter((item) => item.kind === kind).length,
  }));
  counts.push({ label: t('categories.title'), count: categories.length });
  if (scenarios.length > 0) counts.push({ label: t('scenarios.title'), count: scenarios.length });

  return (
    <Card testID="import-preview">
      <Column $gap="xs">
        {timestamp !== '' && (
          <FigureLine
            label={t(savedAt ? 'importing.savedAt' : 'importing.lastChangedAt')}
            value={formatTimestamp(timestamp)}
            testID="import-date"
          />
        )}
        <FigureLine label={t('people.title')} value={people.map(({ name }) => name).join(', ')} />
        {counts.map(({ label, count }) => (
          <FigureLine key={label} label={label} value={String(count)} />
        ))}
      </Column>
    </Card>
  );
}
