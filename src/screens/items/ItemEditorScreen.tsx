import { memo, useDeferredValue, useState } from 'react';

import { getFirstDay } from '../../budget/calendar';
import { findPayment } from '../../budget/payments';
import { getReferencePayment } from '../../budget/terms';
import { NewItemEditor } from '../../components/editor/NewItemEditor';
import { StoredItemEditor } from '../../components/editor/StoredItemEditor';
import { useRootDispatch, useRootSelector, useThisMonth } from '../../hooks/store';
import { selectItem } from '../../store/selectors/household';
import { draftCopy, draftItem } from '../../store/thunks/items';
import type { ItemKind, RecurringItem } from '../../types/item';
import type { ScreenProps } from '../../types/routes';

type Props = ScreenProps<'ItemEditor'>;

export function ItemEditorScreen(props: Props) {
  const stored = useRootSelector((state) => selectItem(state, props.route.params.itemId));
  // A deleted item stays on the screen while that closes.
  const [opened] = useState(stored);
  // A save starts to close the screen before the form renders with the saved item.
  const item = useDeferredValue(stored ?? opened);
  return item ? <StoredItemScreen {...props} item={item} /> : <NewItemScreen {...props} />;
}

const StoredItemScreen = memo(function StoredItemScreen(props: Props & { item: RecurringItem }) {
  const { route, navigation, item } = props;
  const { month, paymentKey } = route.params;
  const thisMonth = useThisMonth();
  const payment = paymentKey ? findPayment(item, paymentKey) : undefined;
  return (
    <StoredItemEditor
      item={item}
      shown={payment ?? getReferencePayment(item, month ?? thisMonth)}
      onDuplicate={() => navigation.replace('ItemEditor', { copyOf: item.id })}
    />
  );
});

function NewItemScreen({ route }: Props) {
  const { copyOf, kind = 'expense', month } = route.params;
  const dispatch = useRootDispatch();
  const startMonth = month === useThisMonth() ? undefined : month;
  const original = useRootSelector((state) => selectItem(state, copyOf));

  const createDraft = (draftKind: ItemKind) =>
    dispatch(
      draftItem(draftKind, startMonth ? { anchorDate: getFirstDay(startMonth) } : undefined),
    );
  const [firstDraft] = useState(() =>
    original ? dispatch(draftCopy(original)) : createDraft(kind),
  );
  const [draft, setDraft] = useState(firstDraft);

  return (
    <NewItemEditor
      key={draft.id}
      draft={draft}
      startMonth={startMonth}
      autoFocus={draft !== firstDraft}
      onAddAnother={(nextKind) => setDraft(createDraft(nextKind))}
    />
  );
}
