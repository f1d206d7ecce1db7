import { useTranslation } from 'react-i18next';

import { editConflicts } from '../../budget/conflicts';
import { applyEdit, hasPast, type ItemEdit, reachFrom, usualReach } from '../../budget/itemEdit';
import { ALL_MONTHS, type Reach, sameTerms } from '../../budget/revise';
import { firstMonthOf, termsIn } from '../../budget/terms';
import { useFormat, useRootStore, useThisMonth } from '../../hooks/store';
import { selectEdits } from '../../store/selectors/months';
import { saveItem } from '../../store/thunks/items';
import type { RegularEntry } from '../../types/entry';
import type { RecurringItem } from '../../types/item';
import { usePickers } from '../calendar/usePickers';
import { useAsk } from '../common/useAsk';

const MONTHS_NAMED = 6;

/** Saves an edit after asking what it needs to. Resolves to false when the user backs out. */
export function useReviseItem(item: RecurringItem) {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = useThisMonth();
  const store = useRootStore();
  const ask = useAsk();
  const { pickMonth } = usePickers();

  async function askForReach(): Promise<Reach | undefined> {
    const answer = await ask({
      title: t('editor.reach.title'),
      message: t('editor.reach.message'),
      answers: [
        { value: 'now', label: t('editor.reach.now'), testID: 'reach-now' },
        { value: 'chosen', label: t('editor.reach.chosen'), kind: 'secondary' },
        { value: 'all', label: t('editor.reach.all'), kind: 'secondary' },
      ],
    });
    if (!answer) return undefined;
    if (answer === 'all') return ALL_MONTHS;
    const from =
      answer === 'now'
        ? thisMonth
        : await pickMonth(t('editor.reach.title'), undefined, { min: firstMonthOf(item) });
    return from ? reachFrom(from, thisMonth) : undefined;
  }

  /** The ids of the single changes that the user lets go. */
  async function askAboutConflicts(revised: RecurringItem): Promise<string[] | undefined> {
    const { stranded, reinterpreted } = editConflicts(item, revised, selectEdits(store.getState()));
    const affected = [...stranded, ...reinterpreted];
    if (affected.length === 0) return [];

    const describe = (key: 'stranded' | 'reinterpreted', entries: RegularEntry[]) => {
      const all = [...new Set(entries.map(({ month }) => month))].sort();
      const months =
        all.slice(0, MONTHS_NAMED).map(format.shortMonth).join(', ') +
        (all.length > MONTHS_NAMED ? ' …' : '');
      return entries.length > 0
        ? [t(`editor.conflict.${key}`, { count: entries.length, months })]
        : [];
    };
    const answer = await ask({
      title: t('editor.conflict.title'),
      message: [
        ...describe('stranded', stranded),
        ...describe('reinterpreted', reinterpreted),
      ].join('\n\n'),
      answers: [
        { value: 'keep', label: t('editor.conflict.keep') },
        { value: 'drop', label: t('editor.conflict.drop'), kind: 'danger' },
      ],
    });
    return answer && (answer === 'drop' ? affected.map(({ id }) => id) : []);
  }

  return async (edit: ItemEdit): Promise<boolean> => {
    const changesHistory =
      hasPast(item, thisMonth) && !sameTerms(edit.terms, termsIn(item, thisMonth));
    const reach = changesHistory ? await askForReach() : usualReach(item, thisMonth);
    if (!reach) return false;
    const revised = applyEdit(item, edit, thisMonth, reach);
    const droppedEntryIds = await askAboutConflicts(revised);
    if (droppedEntryIds) store.dispatch(saveItem(revised, droppedEntryIds));
    return !!droppedEntryIds;
  };
}
