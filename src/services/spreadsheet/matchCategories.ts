import { truncateName } from './cells/text';
import type { CategorySuggester } from '../../budget/categorySuggestion';
import { indexById } from '../../budget/collections';
import { toSearchKey } from '../../budget/names';
import { leastLikeColor } from '../../constants/colorMath';
import { MAX_CATEGORY_NAME_LENGTH } from '../../constants/limits';
import { PALETTE_NAMES } from '../../constants/palette';
import { translatorFor } from '../../i18n';
import type { Category } from '../../types/category';
import { LANGUAGES } from '../../types/settings';

/** Makes "Subscription" equal to "Subscriptions", and "Phone and internet." to "Phone & internet". */
const toMatchKey = (name: string) =>
  toSearchKey(name)
    .replace(/ (and|und) | ?[&+/] ?/g, '&')
    .replace(/(s|en)?[.:]?$/, '');

/** A starter category also answers to its name in the other language. */
function indexByName(categories: readonly Category[]): Map<string, Category> {
  const categoriesByName = new Map<string, Category>();
  for (const category of categories) {
    if (!category.nameKey) continue;
    for (const language of LANGUAGES) {
      const name = translatorFor(language)(`starters.category.${category.nameKey}`);
      categoriesByName.set(toMatchKey(name), category);
    }
  }
  for (const category of categories) categoriesByName.set(toMatchKey(category.name), category);
  return categoriesByName;
}

/** Maps each of `names` to the existing category of that name, or to a new one. */
export function matchCategories(
  names: readonly string[],
  existing: readonly Category[],
  suggestCategory: CategorySuggester,
  idPrefix: string,
): Map<string, Category> {
  const existingById = indexById(existing);
  const categoriesByKey = indexByName(existing);
  const colors = existing.map(({ color }) => color);

  function createCategory(name: string): Category {
    // With one colour fewer than the palette, new categories rotate through all of it.
    const color = leastLikeColor(colors.slice(1 - PALETTE_NAMES.length));
    colors.push(color);
    const similar = existingById.get(suggestCategory(name, 'expense') ?? '');
    const id = `${idPrefix}-category-${colors.length}`;
    return { id, name, color, icon: similar?.icon ?? 'pricetag', isSystem: false };
  }

  const matches = new Map<string, Category>();
  for (const fullName of new Set(names.filter(Boolean))) {
    const name = truncateName(fullName, MAX_CATEGORY_NAME_LENGTH);
    const category = categoriesByKey.get(toMatchKey(name)) ?? createCategory(name);
    categoriesByKey.set(toMatchKey(name), category);
    matches.set(fullName, category);
  }
  return matches;
}
