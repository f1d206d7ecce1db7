import { useTranslation } from 'react-i18next';

import { editConflicts } from '../../budget/conflicts';
import { createScope } from '../../budget/itemEdit';
import { findRemovedEntries, findRestartGap, type Revision } from '../../budget/pastChanges';
import { joinPauses } from '../../budget/pauses';
import { ALL_MONTHS, type EditScope } from '../../budget/revise';
import { firstMonthOf } from '../../budget/terms';
import { useFormat, useRootSelector, useThisMonth, useToday } from '../../hooks/store';
import { selectEdits } from '../../store/selectors/months';
import type { RegularEntry } from '../../types/entry';
import type { RecurringItem, Terms } from '../../types/item';
import { usePickers } from '../calendar/usePickers';
import { useChoiceDialog } from '../common/useChoiceDialog';

const MAX_LISTED_MONTHS = 6;

/** The prompts that can precede saving an item. Each resolves to undefined if it is cancelled. */
export function useSavePrompts() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const thisMonth = useThisMonth();
  const edits = useRootSelector(selectEdits);
  const showChoiceDialog = useChoiceDialog();
  const { pickMonth } = usePickers();

  async function promptForScope(item: RecurringItem): Promise<EditScope | undefined> {
    const answer = await showChoiceDialog({
      title: t('editor.scope.title'),
      message: t('editor.scope.message'),
      answers: [
        { value: 'now', label: t('editor.scope.now'), testID: 'scope-now' },
        { value: 'chosen', label: t('editor.scope.chosen'), kind: 'secondary' },
        { value: 'all', label: t('editor.scope.all'), kind: 'secondary', testID: 'scope-all' },
      ],
    });
    if (!answer) return undefined;
    if (answer === 'all') return ALL_MONTHS;
    const from =
      answer === 'now'
        ? thisMonth
        : await pickMonth(t('editor.scope.title'), undefined, { min: firstMonthOf(item) });
    return from ? createScope(from, thisMonth) : undefined;
  }

  /** Resolves to `scope`, with a `scheduleFrom` if the user keeps entries that it would remove. */
  async function promptForRemovedEntries(
    revision: Revision,
    edited: Terms,
    scope: EditScope,
  ): Promise<EditScope | undefined> {
    const removed = findRemovedEntries(revision, edited, edits, today);
    if (!removed) return scope;

    const { entryCount: count, from, to, scheduleFrom } = removed;
    const answer = await showChoiceDialog({
      title: t('editor.removedEntries.title'),
      message: t('editor.removedEntries.message', {
        count,
        day: format.day(edited.startDate),
        months: format.span(from, to),
      }),
      answers: [
        {
          value: 'keep',
          label: t('editor.removedEntries.keep', { month: format.shortMonth(scheduleFrom) }),
          testID: 'keep-entries',
        },
        { value: 'remove', label: t('editor.removedEntries.remove', { count }), kind: 'danger' },
      ],
    });
    if (!answer) return undefined;
    return answer === 'keep' ? { ...scope, scheduleFrom } : scope;
  }

  /** Resolves to `revision.after`, with a pause if the user leaves the ended months empty. */
  async function promptForRestartGap(revision: Revision): Promise<RecurringItem | undefined> {
    const { after } = revision;
    const gap = findRestartGap(revision, thisMonth);
    if (!gap) return after;

    const answer = await showChoiceDialog({
      title: t('editor.restart.title'),
      message: t('editor.restart.message', { months: format.span(gap.from, gap.to) }),
      answers: [
        { value: 'pause', label: t('editor.restart.pause') },
        { value: 'book', label: t('editor.restart.book'), kind: 'secondary' },
      ],
    });
    if (!answer) return undefined;
    return answer === 'pause' ? { ...after, pauses: joinPauses([...after.pauses, gap]) } : after;
  }

  /** Resolves to the ids of the overrides and tombstones that the user discards. */
  async function promptForConflicts({ before, after }: Revision): Promise<string[] | undefined> {
    const { stranded, reinterpreted } = editConflicts(before, after, edits);
    const affected = [...stranded, ...reinterpreted];
    if (affected.length === 0) return [];

    const describeEntries = (key: 'stranded' | 'reinterpreted', entries: RegularEntry[]) => {
      const allMonths = [...new Set(entries.map(({ month }) => month))].sort();
      const months =
        allMonths.slice(0, MAX_LISTED_MONTHS).map(format.shortMonth).join(', ') +
        (allMonths.length > MAX_LISTED_MONTHS ? ' …' : '');
      return entries.length > 0
        ? [t(`editor.conflict.${key}`, { count: entries.length, months })]
        : [];
    };
    const answer = await showChoiceDialog({
      title: t('editor.conflict.title'),
      message: [
        ...describeEntries('stranded', stranded),
        ...describeEntries('reinterpreted', reinterpreted),
      ].join('\n\n'),
      answers: [
        { value: 'keep', label: t('editor.conflict.keep') },
        { value: 'drop', label: t('editor.conflict.drop'), kind: 'danger' },
      ],
    });
    if (!answer) return undefined;
    return answer === 'drop' ? affected.map(({ id }) => id) : [];
  }

  return { promptForScope, promptForRemovedEntries, promptForRestartGap, promptForConflicts };
}
