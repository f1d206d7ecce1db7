import { StyleSheet, type TextStyle, View } from 'react-native';

import { createMonthRow, listDroppedLines, listPaymentRows, type PreviewRow } from './previewRows';
import { getMonth } from '../../budget/calendar';
import { summarizeEdit } from '../../budget/edits/previewSummary';
import { findSplitChange } from '../../budget/edits/splitChanges';
import { space } from '../../constants/tokens';
import { useFormat, useRootSelector, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectPeople, selectRoundingUnit } from '../../store/selectors/household';
import type { RecurringItem } from '../../types/item';
import { Panel } from '../common/layout';
import { Text } from '../common/Text';
import { estimateTextWidth } from '../common/textFit';
import { useFontScale } from '../common/useFontScale';
import { useWindow } from '../common/WindowProvider';

/** The sheet's margins and the panel's padding. */
const FRAME_WIDTH = 4 * space.md;
const MIN_COLUMN_WIDTH = 84;

interface Props {
  before: RecurringItem;
  after: RecurringItem;
}

/** The payments and months that differ between two versions of an item, and what is dropped. */
export function EditPreviewTable({ before, after }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const people = useRootSelector(selectPeople);
  const summary = summarizeEdit(before, after, today, useRootSelector(selectRoundingUnit));

  const context = { t, format, today, people, kinds: { before: before.kind, after: after.kind } };
  const rows = [
    ...summary.payments.flatMap((diff) => listPaymentRows(diff, context)),
    ...summary.months.map((run) => createMonthRow(run, context)),
  ];
  const cellStyle = useCellStyle(rows);
  const droppedLines = listDroppedLines(summary.dropped, context);
  const count = summary.changedPastMonthCount;
  const split = findSplitChange(before, after, getMonth(today));
  const changesPast = count > 0 || (!!split && split.from < getMonth(today));
  const sentences = [
    summary.hasLaterChanges && t('editPreview.laterMonths'),
    split?.to && t('editPreview.splitIn', { span: format.span(split.from, split.to) }),
    split && !split.to && t('editPreview.splitFrom', { month: format.month(split.from) }),
    count > 0 && t('editPreview.pastMonths', { count }),
    !changesPast && t('editPreview.noPastMonths'),
  ];

  return (
    <Panel testID="edit-preview">
      {droppedLines.length > 0 && (
        <View accessible testID="edit-dropped" style={styles.dropped}>
          <Text variant="label" tone="expense">
            {t('editPreview.dropped.title')}
          </Text>
          {droppedLines.map((line, index) => (
            <Text key={index} variant="caption">
              {line}
            </Text>
          ))}
        </View>
      )}
      {rows.length > 0 && (
        <View aria-hidden style={styles.cells}>
          {[t('editPreview.before'), t('editPreview.after')].map((heading) => (
            <Text key={heading} variant="small" tone="secondary" align="right" style={cellStyle}>
              {heading}
            </Text>
          ))}
        </View>
      )}
      {rows.map((row, index) => (
        <TableRow key={index} {...row} cellStyle={cellStyle} />
      ))}
      <Text variant={changesPast ? 'tag' : 'small'} tone={changesPast ? 'text' : 'secondary'}>
        {sentences.filter(Boolean).join(' ')}
      </Text>
      {summary.months.some(({ omitsRemainder }) => omitsRemainder) && (
        <Text variant="small" tone="secondary">
          {t('editPreview.rounding')}
        </Text>
      )}
    </Panel>
  );
}

/** Gives all cells the width of the widest, so that the columns line up and all rows wrap alike. */
function useCellStyle(rows: readonly PreviewRow[]): TextStyle {
  const fontScale = useFontScale();
  const maxWidth = (useWindow().width - FRAME_WIDTH) / 2;
  const textWidths = rows
    .flatMap(({ before, after }) => [before, after])
    .map((text) => estimateTextWidth(text, 'label') + space.xs);
  const width = Math.max(MIN_COLUMN_WIDTH, ...textWidths) * fontScale;
  return { minWidth: Math.floor(Math.min(width, maxWidth)), paddingLeft: space.xs };
}

function TableRow({ label, before, after, cellStyle }: PreviewRow & { cellStyle: TextStyle }) {
  const { t } = useTranslation();
  const width = MIN_COLUMN_WIDTH * useFontScale();
  return (
    <View
      accessible
      role="group"
      aria-label={t('editPreview.spokenRow', { label, before, after })}
      testID="edit-preview-row"
      style={styles.row}
    >
      <Text variant="caption" style={[styles.label, { width }]}>
        {label}
      </Text>
      <View style={styles.cells}>
        <Text variant="caption" align="right" style={cellStyle}>
          {before}
        </Text>
        <Text variant={before === after ? 'caption' : 'label'} align="right" style={cellStyle}>
          {after}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // Yoga ignores the width of a row's only flexible child if that can both grow and shrink.
  label: { flexGrow: 1, flexShrink: 0 },
  cells: {
    maxWidth: '100%',
    marginLeft: 'auto',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  dropped: { marginBottom: space.xs, gap: 2 },
});
