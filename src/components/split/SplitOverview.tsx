import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SettlementRow } from './SettlementRow';
import { SplitModeFields } from './SplitModeFields';
import { SplitPreview } from './SplitPreview';
import { SplitShares } from './SplitShares';
import type { MonthSplit } from '../../budget/split';
import { space } from '../../constants/tokens';
import { useFormat, useRootSelector, useThisMonth } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import {
  selectHasSharedCost,
  selectSettledMonths,
  selectSettlementFinder,
} from '../../store/selectors/split';
import type { Month } from '../../types/calendar';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { getRowPosition, ListRow } from '../common/ListRow';
import { Note } from '../common/Note';
import { List } from '../common/scrolling';
import { Segmented } from '../common/Segmented';

const VIEWS = ['now', 'preview', 'history'] as const;

interface Props {
  getSplit(month: Month): MonthSplit;
}

export function SplitOverview({ getSplit }: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const navigation = useNavigation();
  const hasSharedCost = useRootSelector(selectHasSharedCost);
  const settledMonths = useRootSelector(selectSettledMonths);
  const findSettlement = useRootSelector(selectSettlementFinder);
  const current = getSplit(useThisMonth());
  const [view, setView] = useState<(typeof VIEWS)[number]>('now');
  const hasRecords = useRootSelector((state) => state.settlements.length > 0);
  const showsHistory = view === 'history' && (hasSharedCost || hasRecords);
  const openSharedItems = () => navigation.navigate('SharedItems');

  function renderView() {
    if (showsHistory) {
      return settledMonths.length === 0 && <Note>{t('split.noHistory')}</Note>;
    }
    if (!hasSharedCost) {
      return (
        <EmptyState
          icon="link"
          title={t('split.noShared.title')}
          message={t('split.noShared.message')}
        >
          <Button label={t('split.noShared.action')} onPress={openSharedItems} />
        </EmptyState>
      );
    }
    return view === 'now' ? (
      <SplitShares split={current} />
    ) : (
      <SplitPreview current={current} getSplit={getSplit} />
    );
  }

  const header = (
    <View style={styles.header}>
      <SplitModeFields />
      <ListRow
        icon="link"
        title={t('split.shared')}
        detail={t('split.sharedThisMonth', { amount: money(current.sharedCents) })}
        hasChevron
        testID="shared-items"
        onPress={openSharedItems}
      />
      <Segmented
        label={t('split.title')}
        options={VIEWS.map((value) => ({
          value,
          label: t(`split.views.${value}`),
          testID: `split-${value}`,
        }))}
        value={view}
        onChange={setView}
      />
      {renderView()}
    </View>
  );

  return (
    <List
      form
      grouped
      data={showsHistory ? settledMonths : []}
      keyExtractor={(month) => month}
      renderItem={({ item: month, index }) => {
        const settlement = findSettlement(month);
        const position = getRowPosition(index, settledMonths.length);
        return settlement ? <SettlementRow settlement={settlement} position={position} /> : null;
      }}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingBottom: space.sm },
});
