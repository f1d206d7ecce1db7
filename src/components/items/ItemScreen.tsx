import type { ReactNode } from 'react';

import { useRootSelector } from '../../hooks/store';
import { selectItem } from '../../store/selectors/household';
import type { RecurringItem } from '../../types/item';
import { ScreenTitle, StackedScreen } from '../common/Screen';
import { Text } from '../common/Text';
import { NoEntries } from '../entries/NoEntries';

interface Props {
  itemId: string;
  title: string;
  renderContent(item: RecurringItem): ReactNode;
}

/** A screen about one stored item. A screen stacked above it can delete that item. */
export function ItemScreen({ itemId, title, renderContent }: Props) {
  const item = useRootSelector((state) => selectItem(state, itemId));
  const heading = (
    <>
      <ScreenTitle>{title}</ScreenTitle>
      <Text variant="small" tone="secondary" align="center" numberOfLines={1}>
        {item?.name}
      </Text>
    </>
  );
  return (
    <StackedScreen title={heading}>{item ? renderContent(item) : <NoEntries />}</StackedScreen>
  );
}
