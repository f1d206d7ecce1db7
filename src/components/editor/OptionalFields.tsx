import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { useFormScrollRef } from './ItemFormScreen';
import type { ItemFormProps } from './useItemForm';
import { space } from '../../constants/tokens';
import { Icon } from '../common/Icon';
import { Column } from '../common/layout';
import { ListRow } from '../common/ListRow';
import { PressGuard } from '../common/PressGuard';

interface Props extends ItemFormProps {
  title: string;
  detail: string;
  /** The rows above the toggle in the same card. */
  rows?: ReactNode;
  children: ReactNode;
}

/** A row that unfolds the fields that most items do without, and scrolls them into view. */
export function OptionalFields({ form, title, detail, rows, children }: Props) {
  const { isExpanded, setExpanded } = form;
  const scrollRef = useFormScrollRef();
  const wasExpanded = useRef(isExpanded);

  function scrollOnExpansion({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (isExpanded && !wasExpanded.current) scrollRef.current?.scrollTo({ y: layout.y - space.md });
    wasExpanded.current = isExpanded;
  }

  return (
    <Column $gap="md" onLayout={scrollOnExpansion}>
      <View>
        {rows}
        <ListRow
          position={rows ? 'last' : 'only'}
          plainIcon="options-outline"
          title={title}
          detail={detail}
          trailing={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />
          }
          aria-expanded={isExpanded}
          testID="item-extras"
          onPress={() => setExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && children}
      {isExpanded && <PressGuard />}
    </Column>
  );
}
