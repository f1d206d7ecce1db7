import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createMonthRow, listDroppedLines, listPaymentRows, type PreviewRow } from './previewRows';
import { monthOf } from '../../budget/calendar';
import { summarizeEdit } from '../../budget/edits/previewSummary';
import { findSplitChange } from '../../budget/edits/splitChanges';
import { space } from '../../constants/tokens';
import { useFormat, useRootSelector, useToday } from '../../hooks/store';
import { selectPeople, selectRoundingUnit } from '../../store/selectors/household';
import type { RecurringItem } from '../../types/item';
import { Panel } from '../common/layout';
import { Text } from '../common/Text';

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
  const droppedLines = listDroppedLines(summary.dropped, context);
  const count = summary.changedPastMonthCount;
  const split = findSplitChange(before, after, monthOf(today));
  const changesPast = count > 0 || (!!split && split.from < monthOf(today));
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
            <Text key={heading} variant="small" tone="secondary" align="right" style={styles.cell}>
              {heading}
            </Text>
          ))}
        </View>
      )}
      {rows.map((row, index) => (
        <TableRow key={index} {...row} />
      ))}
      <Text variant={changesPast ? 'tag' : 'small'} tone={changesPast ? 'text' : 'secondary'}>
        {sentences.filter(Boolean).join(' ')}
      </Text>
    </Panel>
  );
}

function TableRow({ label, before, after }: PreviewRow) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t('editPreview.spokenRow', { label, before, after })}
      testID="edit-preview-row"
      style={styles.row}
    >
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
      <View style={styles.cells}>
        <Text variant="caption" align="right" style={styles.cell}>
          {before}
        </Text>
        <Text variant={before === after ? 'caption' : 'label'} align="right" style={styles.cell}>
          {after}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  label: { flexGrow: 1, flexBasis: 80 },
  cells: {
    maxWidth: '100%',
    marginLeft: 'auto',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  cell: { minWidth: 84, paddingLeft: space.xs },
  dropped: { marginBottom: space.xs, gap: 2 },
});
