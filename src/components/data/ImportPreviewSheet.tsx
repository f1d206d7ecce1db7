import { useTranslation } from 'react-i18next';

import type { Household } from '../../types/household';
import { ITEM_KINDS } from '../../types/item';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FigureLine } from '../common/FigureLine';
import { Column } from '../common/layout';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface Props {
  household: Household;
  onClose(isConfirmed?: true): void;
}

export function ImportPreviewSheet({ household, onClose }: Props) {
  const { t } = useTranslation();
  const { people, recurringItems, categories, entries, scenarios, settlements } = household;
  const items = ITEM_KINDS.map((kind) => ({
    label: t(`common.kinds.${kind}`),
    count: recurringItems.filter((item) => item.kind === kind).length,
  }));
  const others = [
    { label: t('categories.title'), count: categories.length },
    {
      label: t('importing.editedEntries'),
      count: entries.filter(({ kind }) => kind === 'regular').length,
    },
    { label: t('scenarios.title'), count: scenarios.length },
    { label: t('split.history'), count: settlements.length },
  ].filter(({ count }) => count > 0);

  const footer = (
    <>
      <Button
        label={t('importing.confirm')}
        testID="import-confirm"
        onPress={() => onClose(true)}
      />
      <Button label={t('common.cancel')} kind="plain" onPress={() => onClose()} />
    </>
  );

  return (
    <Sheet title={t('importing.preview')} footer={footer} onClose={onClose}>
      <Card testID="import-preview">
        <Column $gap="xs">
          <FigureLine label={t('people.title')} value={people.map(({ name }) => name).join(', ')} />
          {[...items, ...others].map(({ label, count }) => (
            <FigureLine key={label} label={label} value={String(count)} />
          ))}
        </Column>
      </Card>
      <Text>{t('importing.replaces')}</Text>
    </Sheet>
  );
}
