import { Button } from '../../components/common/Button';
import { DeleteButton } from '../../components/common/DeleteButton';
import { getRowPosition } from '../../components/common/ListRow';
import { StackedScreen } from '../../components/common/Screen';
import { List } from '../../components/common/scrolling';
import { ProGate } from '../../components/pro/ProGate';
import { AdjustmentRow } from '../../components/scenarios/AdjustmentRow';
import { ScenarioHeader } from '../../components/scenarios/ScenarioHeader';
import { space } from '../../constants/tokens';
import { useRootSelector } from '../../hooks/store';
import { useUndoable } from '../../hooks/useUndoable';
import { useTranslation } from '../../i18n/useTranslation';
import { scenarioDeleted } from '../../store/events';
import { selectProOwned } from '../../store/selectors/household';
import { selectCurrentSummaries } from '../../store/selectors/items';
import { selectAdjustments, selectScenario } from '../../store/selectors/scenarios';
import type { ScreenProps } from '../../types/routes';

const HEADER_STYLE = { marginBottom: space.sm };

export function ScenarioEditorScreen({ route, navigation }: ScreenProps<'ScenarioEditor'>) {
  const { scenarioId } = route.params;
  const { t } = useTranslation();
  const undoable = useUndoable();
  const scenario = useRootSelector((state) => selectScenario(state, scenarioId));
  const summaries = useRootSelector(selectCurrentSummaries);
  const adjustments = useRootSelector(selectAdjustments).filter(
    (row) => row.scenarioId === scenarioId,
  );
  const proOwned = useRootSelector(selectProOwned);
  if (!scenario) return null;

  const byItem = new Map(adjustments.map((adjustment) => [adjustment.itemId, adjustment]));
  const ownRows = adjustments.flatMap((adjustment) =>
    adjustment.ownItem ? [{ item: adjustment.ownItem, adjustment }] : [],
  );
  const realRows = (scenario.includesRealItems ? summaries : []).map(({ item }) => ({
    item,
    adjustment: byItem.get(item.id),
  }));
  const rows = [...ownRows, ...realRows];

  const deleteScenario = () => {
    navigation.goBack();
    undoable(scenarioDeleted({ scenarioId }), t('common.deleted', { name: scenario.name }));
  };

  return (
    <StackedScreen
      title={scenario.name}
      right={proOwned && <DeleteButton onPress={deleteScenario} />}
      footer={
        proOwned && (
          <Button
            kind="secondary"
            icon="add"
            label={t('scenarios.addItem')}
            testID="add-scenario-item"
            onPress={() => navigation.navigate('ScenarioItemEditor', { scenarioId })}
          />
        )
      }
    >
      <ProGate>
        <List
          grouped
          data={rows}
          ListHeaderComponentStyle={HEADER_STYLE}
          keyExtractor={({ item }) => item.id}
          ListHeaderComponent={<ScenarioHeader scenario={scenario} />}
          renderItem={({ item: row, index }) => (
            <AdjustmentRow
              scenarioId={scenarioId}
              position={getRowPosition(index, rows.length)}
              {...row}
            />
          )}
        />
      </ProGate>
    </StackedScreen>
  );
}
