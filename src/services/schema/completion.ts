import { uniqueKeys } from './integrity';
import type { ScenarioRow, Tables } from './tables';
import { indexById } from '../../budget/collections';
import { entryId, goesByDate } from '../../budget/entries';
import { termsIn } from '../../budget/terms';
import { STARTER_CATEGORIES } from '../../constants/starterCategories';
import { translatorFor } from '../../i18n';
import type { Category } from '../../types/category';
import type { Entry } from '../../types/entry';
import type { Household } from '../../types/household';
import type { Scenario } from '../../types/scenario';
import { LANGUAGES, type Settings } from '../../types/settings';

const uncategorisedIn = (language: Settings['language']) =>
  translatorFor(language)('starters.category.uncategorised');

/** Uncategorised always exists, and follows the app's language while it has its usual name. */
function completeCategories(categories: Category[]): Category[] {
  const nameKey = 'uncategorised';
  if (!categories.some(({ isSystem }) => isSystem)) {
    let id = nameKey;
    while (categories.some((category) => category.id === id)) id += '+';
    const name = uncategorisedIn('en');
    return [...categories, { id, name, nameKey, isSystem: true, ...STARTER_CATEGORIES[nameKey] }];
  }
  return categories.map((category) =>
    category.isSystem && LANGUAGES.some((language) => uncategorisedIn(language) === category.name)
      ? { ...category, nameKey }
      : category,
  );
}

/** Gives each override and tombstone the id of the entry that it changes. */
function completeEntries({ entries, recurringItems }: Tables): Entry[] {
  const items = indexById(recurringItems);
  const completed = entries.flatMap((entry): Entry[] => {
    if (entry.kind === 'settlement') return [entry];
    const item = items.get(entry.itemId);
    if (!item || !(entry.overridden || entry.deleted)) return [];
    const [byMonth, byDate] = [entryId(item.id, entry.month), entryId(item.id, entry.dueDate)];
    if (entry.id === byMonth || entry.id === byDate) return [entry];
    return [{ ...entry, id: goesByDate(item, termsIn(item, entry.month)) ? byDate : byMonth }];
  });
  uniqueKeys(
    'entries',
    completed.map(({ id }) => id),
  );
  return completed;
}

/** A copy builds on the real items unless the line of its sources ends in a blank scenario. */
function completeScenarios(rows: ScenarioRow[]): Scenario[] {
  const includesRealItems = (row: ScenarioRow, others: ScenarioRow[]): boolean => {
    if (row.includesRealItems !== undefined) return row.includesRealItems;
    const source = others.find(({ id }) => row.baseType === 'copy' && id === row.sourceScenarioId);
    if (!source) return row.baseType !== 'blank';
    return includesRealItems(
      source,
      others.filter((other) => other !== source),
    );
  };
  return rows.map((row) => ({ ...row, includesRealItems: includesRealItems(row, rows) }));
}

/** Fills in what a file may leave out. */
export function completeHousehold(tables: Tables, settings: Settings): Household {
  return {
    ...tables,
    people: [...tables.people].sort((a, b) => a.order - b.order),
    categories: completeCategories(tables.categories),
    entries: completeEntries(tables),
    scenarios: completeScenarios(tables.scenarios),
    settings: { ...settings, ...tables.settings },
  };
}
