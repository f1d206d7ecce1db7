import type { ScenarioRow, Tables } from './tables';
import { STARTER_CATEGORIES } from '../../constants/starterCategories';
import { translatorFor } from '../../i18n';
import type { Category } from '../../types/category';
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
