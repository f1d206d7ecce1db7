import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { type OverrideResult, OverrideSheet } from './OverrideSheet';
import { isRedundantOverride } from '../../budget/scenario';
import { getTerms } from '../../budget/terms';
import { size } from '../../constants/tokens';
import { useFormat, useRootDispatch, useThisMonth } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { adjustmentSaved } from '../../store/slices/adjustmentsSlice';
import type { RecurringItem } from '../../types/item';
import type { ScenarioAdjustment } from '../../types/scenario';
import { usePresent } from '../common/OverlayHost';
import { SwitchIndicator } from '../common/SwitchRow';
import { Touchable } from '../common/Touchable';
import { ItemCardRow } from '../items/ItemCardRow';

interface Props {
  scenarioId: string;
  item: RecurringItem;
  adjustment?: ScenarioAdjustment;
}

/** An item in a scenario: switch it off, or tap it to change it there. */
export const AdjustmentRow = memo(function AdjustmentRow({ scenarioId, item, adjustment }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { newId } = useServices();
  const navigation = useNavigation();
  const dispatch = useRootDispatch();
  const present = usePresent();
  const thisMonth = useThisMonth();
  const terms = getTerms(item, thisMonth);
  const { enabled = true, overrideAmountCents: override, ownItem } = adjustment ?? {};

  function adjust(change: Partial<ScenarioAdjustment>) {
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
        override={override}
        onClose={close}
      />
    ));
    if (result === undefined) return;
    const removesOverride = result === 'reset' || isRedundantOverride(item, result, thisMonth);
    adjust({ overrideAmountCents: removesOverride ? undefined : result });
  }

  const inReality =
    override === undefined
      ? undefined
      : t('scenarios.really', { amount: format.money(terms.amountCents) });
  return (
    <ItemCardRow
      item={item}
      detail={format.interval(terms.schedule) + (ownItem ? ` · ${t('scenarios.onlyHere')}` : '')}
      value={format.flow(item.kind, override ?? terms.amountCents)}
      {...(!enabled && { valueTone: 'secondary' })}
      valueDetail={enabled ? inReality : t('scenarios.off')}
      testID="adjustment-row"
      accessory={
        <Toggle
          role="switch"
          aria-label={item.name}
          aria-checked={enabled}
          testID="adjustment-switch"
          onPress={() => adjust({ enabled: !enabled })}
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
