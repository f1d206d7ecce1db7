import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { styled } from 'styled-components/native';

import { type OverrideResult, OverrideSheet } from './OverrideSheet';
import { useTimingText } from './useTimingText';
import { findOverrideCents, isRedundantOverride } from '../../budget/scenario';
import { getReferencePayment, getTerms } from '../../budget/terms';
import { size } from '../../constants/tokens';
import { useFormat, useRootDispatch, useRootSelector, useThisMonth } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { selectRoundingUnit } from '../../store/selectors/household';
import { adjustmentSaved } from '../../store/slices/adjustmentsSlice';
import type { RecurringItem } from '../../types/item';
import type { ScenarioAdjustment } from '../../types/scenario';
import type { RowPosition } from '../common/ListRow';
import { SwitchIndicator } from '../common/SwitchRow';
import { Touchable } from '../common/Touchable';
import { ItemCardRow } from '../items/ItemCardRow';
import { usePresentProSheet } from '../pro/usePresentProSheet';

interface Props {
  scenarioId: string;
  item: RecurringItem;
  adjustment?: ScenarioAdjustment;
  position: RowPosition;
}

/** An item in a scenario: switch it off, or tap it to change it there. */
export const AdjustmentRow = memo(function AdjustmentRow(props: Props) {
  const { scenarioId, item, adjustment, position } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { newId } = useServices();
  const navigation = useNavigation();
  const dispatch = useRootDispatch();
  const present = usePresentProSheet();
  const thisMonth = useThisMonth();
  const roundingUnit = useRootSelector(selectRoundingUnit);
  const timingText = useTimingText(item);
  const { key } = getReferencePayment(item, thisMonth);
  const terms = getTerms(item, key);
  const { enabled = true, ownItem } = adjustment ?? {};
  const overrideCents = findOverrideCents(adjustment, terms.schedule, roundingUnit);

  function saveAdjustment(change: Partial<ScenarioAdjustment>) {
    dispatch(
      adjustmentSaved({
        ...(adjustment ?? { id: newId(), scenarioId, itemId: item.id, enabled }),
        ...change,
      }),
    );
  }

  async function editAmount() {
    if (ownItem)
      return navigation.navigate('ScenarioItemEditor', {
        scenarioId,
        adjustmentId: adjustment?.id,
      });
    const result = await present<OverrideResult>((close) => (
      <OverrideSheet
        name={item.name}
        realCents={terms.amountCents}
        overrideCents={overrideCents}
        onClose={close}
      />
    ));
    if (result === undefined) return;
    const removesOverride = result === 'reset' || isRedundantOverride(item, result, key);
    saveAdjustment({
      overrideAmountCents: removesOverride ? undefined : result,
      overrideSchedule: removesOverride ? undefined : terms.schedule,
    });
  }

  const realAmountText =
    overrideCents === undefined
      ? undefined
      : t('scenarios.insteadOf', { amount: format.money(terms.amountCents) });
  const details = [format.interval(terms.schedule), timingText, ownItem && t('scenarios.onlyHere')];
  return (
    <ItemCardRow
      item={item}
      position={position}
      detail={details.filter(Boolean).join(' · ')}
      value={format.flow(item.kind, overrideCents ?? terms.amountCents)}
      {...(!enabled && { valueTone: 'secondary' })}
      valueDetail={enabled ? realAmountText : t('scenarios.off')}
      testID="adjustment-row"
      accessory={
        <Toggle
          role="switch"
          aria-label={item.name}
          aria-checked={enabled}
          testID="adjustment-switch"
          onPress={() => saveAdjustment({ enabled: !enabled })}
        >
          <SwitchIndicator isOn={enabled} />
        </Toggle>
      }
      onPress={editAmount}
    />
  );
});

const Toggle = styled(Touchable)`
  min-height: ${size.field}px;
  padding: 0 10px 0 6px;
  justify-content: center;
`;
