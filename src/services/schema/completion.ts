import type { ScenarioRow, Tables } from './tables';
import { indexById } from '../../budget/collections';
import { STARTER_CATEGORIES } from '../../constants/starterCategories';
import { translatorFor } from '../../i18n';
import type { Category } from '../../types/category';
import type { Household } from '../../types/household';
import type { Scenario } from '../../types/scenario';
import { LANGUAGES, type Settings } from '../../types/settings';

const getUncategorisedName = (language: Settings['language']) =>
  translatorFor(language)('starters.category.uncategorised');

/** Uncategorised always exists, and follows the app's language while it has its usual name. */
function completeCategories(categories: Category[]): Category[] {
  const nameKey = 'uncategorised';
  if (!categories.some(({ isSystem }) => isSystem)) {
    const categoriesById = indexById(categories);
    let id = nameKey;
    while (categoriesById.has(id)) id += '+';
    const name = getUncategorisedName('en');
    return [...categories, { id, name, nameKey, isSystem: true, ...STARTER_CATEGORIES[nameKey] }];
  }
  return categories.map((category) =>
    category.isSystem &&
    LANGUAGES.some((language) => getUncategorisedName(language) === category.name)
      ? { ...category, nameKey }
      : category,
  );
}

/** A copy builds on the real items unless its chain of sources ends in a blank scenario. */
function completeScenarios(rows: ScenarioRow[]): Scenario[] {
  const rowsById = indexById(rows);
  const resolved = new Map(rows.map((row) => [row, row.includesRealItems]));
  const findSource = ({ baseType, sourceScenarioId = '' }: ScenarioRow) =>
    baseType === 'copy' ? rowsById.get(sourceScenarioId) : undefined;

  // Every row of a chain is resolved with it, so each row is visited once.
  function resolveChain(row: ScenarioRow): boolean {
    const chain = new Set([row]);
    let root = row;
    while (resolved.get(root) === undefined) {
      const source = findSource(root);
      if (!source || chain.has(source)) break;
      chain.add(source);
      root = source;
    }
    const includesRealItems = resolved.get(root) ?? root.baseType !== 'blank';
    for (const link of chain) resolved.set(link, includesRealItems);
    return includesRealItems;
  }

  return rows.map((row) => ({ ...row, includesRealItems: resolveChain(row) }));
}

/** Fills in what a file may leave out. */
export function completeHousehold(tables: Tables, currentSettings: Settings): Household {
  // `firstMonth` describes the current household, so another one cannot inherit it.
  const { firstMonth: _, ...settings } = currentSettings;
  return {
    ...tables,
    people: [...tables.people].sort((a, b) => a.order - b.order),
    categories: completeCategories(tables.categories),
    scenarios: completeScenarios(tables.scenarios),
    settings: { ...settings, ...tables.settings },
  };
}
