import { StepSheet } from './StepSheet';
import { useStepTexts } from './useStepTexts';
import { getChangeAt } from '../../budget/history';
import type { HistoryStep } from '../../budget/historySteps';
import { useFormat } from '../../hooks/store';
import type { RecurringItem } from '../../types/item';
import { ListRow, type RowPosition } from '../common/ListRow';
import { usePresent } from '../common/OverlayHost';

const ICONS = {
  amounts: 'pricetag-outline',
  schedules: 'calendar-outline',
  payers: 'person-outline',
  shared: 'people-outline',
} as const;

interface Props {
  item: RecurringItem;
  step: HistoryStep;
  position: RowPosition;
}

export function StepRow({ item, step, position }: Props) {
  const { name, from, previousFrom, startsFrequency } = step;
  const format = useFormat();
  const present = usePresent();
  const texts = useStepTexts(item, step);
  const getCents = (key: string) => getChangeAt(item.amounts, key).value;
  const isComparable = name === 'amounts' && previousFrom && !startsFrequency;

  return (
    <ListRow
      position={position}
      plainIcon={ICONS[name]}
      {...texts}
      value={isComparable ? format.signedMoney(getCents(from) - getCents(previousFrom)) : undefined}
      valueTone="secondary"
      hasChevron
      testID="history-step"
      onPress={() =>
        present<boolean>((close) => <StepSheet item={item} step={step} onClose={close} />)
      }
    />
  );
}
