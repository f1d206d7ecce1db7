import { buildItem } from './buildItem';
import { classifyRows } from './classifyRows';
import type { DraftRow, ItemDraft } from './draft';
import { matchCategories } from './matchCategories';
import { matchPeople, namesBothPeople } from './matchPeople';
import { readDrafts } from './readDrafts';
import { resolveLayout, resolveSectionLayout, type TableSettings } from './tableLayout';
import { getMonth } from '../../budget/calendar';
import type { CategorySuggester } from '../../budget/categorySuggestion';
import type { NonEmpty } from '../../budget/collections';
import { toSearchKey } from '../../budget/names';
import { findScheduledPayment } from '../../budget/payments';
import { calculateMonthlyCents } from '../../budget/rates';
import { getRoundingUnit } from '../../constants/currencies';
import type { Format } from '../../i18n/format';
import type { Day, Timestamp } from '../../types/calendar';
import type { Category } from '../../types/category';
import type { Person } from '../../types/household';
import type { ItemKind, RecurringItem } from '../../types/item';
import type { Table } from '../../types/spreadsheet';

/** The household into which a table is imported. */
export interface ImportTarget {
  format: Format;
  today: Day;
  items: readonly RecurringItem[];
  categories: readonly Category[];
  defaultCategories: Record<ItemKind, Category>;
  suggestCategory: CategorySuggester;
  people: NonEmpty<Person>;
  canAddPerson: boolean;
}

/** Every id of one import derives from `id`, so that building a preview has no side effect. */
interface ImportSession {
  id: string;
  now: Timestamp;
}

export interface PreviewRow extends DraftRow {
  /** Identifies the row. Row numbers repeat where two lists stood side by side. */
  index: number;
  category: Category;
  person: Person;
  /** Undefined if the row has a problem or no payment left. */
  item?: RecurringItem;
  /** 0 without an item, for a one-off, and for an item that starts in a later month. */
  monthlyCents: number;
}

const getIdentity = ({ kind, name }: Pick<ItemDraft, 'kind' | 'name'>) =>
  `${kind} ${toSearchKey(name)}`;

function calculateRunningCost(item: RecurringItem, { today, format }: ImportTarget): number {
  if (getMonth(item.startDate) > getMonth(today)) return 0;
  const roundingUnit = getRoundingUnit(format.currency);
  return calculateMonthlyCents(item.amounts[0].value, item.schedules[0].value, roundingUnit);
}

/** Turns every row of `table` into an item or a reason. Nothing is stored. */
export function buildPreview(
  table: Table,
  settings: TableSettings,
  target: ImportTarget,
  session: ImportSession,
) {
  const { format, today, categories, suggestCategory, people } = target;
  const layout = resolveLayout(table, settings, format.region);
  const sections = table.sections.map((section) => ({
    ...section,
    layout: resolveSectionLayout(section, layout, settings, format.region),
  }));
  const layouts = sections.map((section) => section.layout);
  const draftRows = readDrafts(classifyRows({ ...table, layout, sections }, format), layout);

  const categoryNames = draftRows.map(({ draft }) => draft.categoryName);
  const categoriesByName = matchCategories(categoryNames, categories, suggestCategory, session.id);
  const personNames = draftRows.flatMap(({ draft, exclusion }) =>
    exclusion ? [] : draft.personName,
  );
  const peopleByName = matchPeople(personNames, people, {
    canAddPerson: target.canAddPerson,
    hasItems: target.items.length > 0,
    idPrefix: session.id,
  });
  const existingIdentities = new Set(
    target.items.filter((item) => findScheduledPayment(item, getMonth(today))).map(getIdentity),
  );

  function findCategory({ categoryName, name, kind }: ItemDraft): Category {
    const named = categoriesByName.get(categoryName);
    if (named) return named;
    const suggestedId = suggestCategory(name, kind);
    return categories.find(({ id }) => id === suggestedId) ?? target.defaultCategories[kind];
  }

  function buildRow(row: DraftRow, index: number): PreviewRow {
    const { draft, problems } = row;
    const category = findCategory(draft);
    const person = peopleByName.get(draft.personName) ?? people[0];
    const references = {
      id: `${session.id}-${index}`,
      categoryId: category.id,
      personId: person.id,
      isShared: draft.kind === 'expense' && namesBothPeople(draft.personName),
    };
    const item =
      problems.length === 0 ? buildItem(draft, references, { today, now: session.now }) : undefined;
    const isDuplicate = existingIdentities.has(getIdentity(draft));
    return {
      ...row,
      exclusion: row.exclusion ?? (isDuplicate ? 'duplicate' : undefined),
      index,
      category,
      person,
      item,
      monthlyCents: item ? calculateRunningCost(item, target) : 0,
    };
  }

  const rows = draftRows.map(buildRow);
  const itemRows = rows.filter(({ item, exclusion }) => item && !exclusion);
  return {
    rows,
    isEveryIntervalAssumed:
      itemRows.length > 0 && itemRows.every(({ assumptions }) => assumptions.includes('monthly')),
    assumedDateOrder: layouts.map(({ assumedDateOrder }) => assumedDateOrder).find(Boolean),
    assumedDecimalSign: layouts.map(({ assumedDecimalSign }) => assumedDecimalSign).find(Boolean),
    /** The user has seen the whole row in the form, so a corrected row has no problems. */
    correctRow: ({ source, draft, index }: PreviewRow, correction: Partial<ItemDraft>) =>
      buildRow(
        { source, draft: { ...draft, ...correction }, problems: [], assumptions: [] },
        index,
      ),
  };
}

/** The items of `rows`, and the categories and people that `target` lacks for them. */
export function collectAdditions(rows: readonly PreviewRow[], target: ImportTarget) {
  const categories = new Set(rows.map(({ category }) => category));
  const people = new Set(rows.map(({ person }) => person));
  return {
    items: rows.flatMap(({ item }) => item ?? []),
    categories: [...categories].filter((category) => !target.categories.includes(category)),
    people: [...people].filter((person) => !target.people.includes(person)),
  };
}

export type Additions = ReturnType<typeof collectAdditions>;
