import { View } from 'react-native';

import { EndRow } from './EndRow';
import { PauseSheet } from './PauseSheet';
import { ResumeSheet } from './ResumeSheet';
import { useLifecycleTexts } from './useLifecycleTexts';
import { getFirstDay } from '../../budget/calendar';
import { canResumeItem, suggestPauseMonth } from '../../budget/edits/interruptions';
import { unpauseItem } from '../../budget/edits/lifecycle';
import { findPause, getPauseEnd } from '../../budget/pauses';
import { findEndDate } from '../../budget/terms';
import { useFormat, useToday } from '../../hooks/store';
import { useSaveItem } from '../../hooks/useSaveItem';
import { useTranslation } from '../../i18n/useTranslation';
import type { Pause, RecurringItem } from '../../types/item';
import { getRowPosition, ListRow, type ListRowProps } from '../common/ListRow';
import { usePresent } from '../common/OverlayHost';
import { PressGuard } from '../common/PressGuard';
import { List } from '../common/scrolling';
import { SectionTitle } from '../common/SectionTitle';

interface Props {
  item: RecurringItem;
}

export function LifecycleOverview({ item }: Props) {
  const { t } = useTranslation();
  const rows = usePauseRows(item);
  return (
    <>
      <List
        grouped
        data={rows}
        ListHeaderComponent={
          rows.length > 0 ? <SectionTitle grouped title={t('lifecycle.pauses')} /> : undefined
        }
        renderItem={({ item: row, index }) => (
          <ListRow position={getRowPosition(index, rows.length)} {...row} />
        )}
        ListFooterComponent={<EndSection item={item} />}
      />
      <PressGuard key={item.updatedAt} />
    </>
  );
}

/** One row for each pause, followed by the actions that apply today. */
function usePauseRows(item: RecurringItem): ListRowProps[] {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const present = usePresent();
  const saveItem = useSaveItem();
  const { describePause } = useLifecycleTexts();
  const showPauseSheet = (pause?: Pause) =>
    present<boolean>((close) => <PauseSheet item={item} pause={pause} onClose={close} />);

  const rows = item.pauses.map((pause): ListRowProps => ({
    plainIcon: 'pause-circle-outline',
    title: describePause(pause),
    detail: pause.to ? undefined : t('lifecycle.untilResumed'),
    isMuted: getPauseEnd(pause) < today,
    hasChevron: true,
    testID: 'pause-row',
    onPress: () => showPauseSheet(pause),
  }));

  const resumeMonth = suggestPauseMonth(item, today);
  if (findPause(item, today) && findPause(item, getFirstDay(resumeMonth))) {
    const when = format.month(resumeMonth);
    rows.push({
      plainIcon: 'play-circle-outline',
      title: t('lifecycle.resumeFrom', { when }),
      testID: 'pause-resume',
      onPress: () =>
        saveItem(unpauseItem(item, resumeMonth), t('lifecycle.resumed', { name: item.name, when })),
    });
  }
  if ((findEndDate(item) ?? today) >= today) {
    rows.push({
      plainIcon: 'add-circle-outline',
      title: t('lifecycle.addPause'),
      detail: t('lifecycle.addPauseDetail'),
      hasChevron: true,
      testID: 'pause-add',
      onPress: () => showPauseSheet(),
    });
  }
  return rows;
}

function EndSection({ item }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const present = usePresent();
  const canResume = canResumeItem(item, today);

  return (
    <>
      <SectionTitle grouped title={t('lifecycle.end')} />
      <View>
        <EndRow item={item} position={canResume ? 'first' : 'only'} />
        {canResume && (
          <ListRow
            position="last"
            plainIcon="play-circle-outline"
            title={t('lifecycle.resume')}
            detail={t('lifecycle.resumeDetail')}
            hasChevron
            testID="end-resume"
            onPress={() => present<boolean>((close) => <ResumeSheet item={item} onClose={close} />)}
          />
        )}
      </View>
    </>
  );
}
