import { findCategoryTopic, splitWords } from './categoryTopics';
import { groupBy } from './collections';
import type { CategoryTopic } from '../constants/categoryKeywords';
import type { ItemKind, RecurringItem } from '../types/item';

type CategorisedItem = Pick<RecurringItem, 'name' | 'kind' | 'categoryId'>;

/** Returns a category id, or `undefined` if nothing suggests one. */
export type CategorySuggester = (name: string, kind: ItemKind) => string | undefined;

/** Bounds the work for a keystroke when many items share their first word. */
const MAX_TOPIC_COMPARISONS = 10;

const STOP_WORDS = new Set(
  splitWords(`the my our new old monthly annual yearly
    der die das mein meine unser unsere neu neue neuer neues alt alte alter altes`),
);

const listSignificantWords = (name: string) =>
  splitWords(name).filter((word) => !STOP_WORDS.has(word));

/**
 * Suggests, in this order, the category of an item with the same name, that of an item with the
 * same first word and no conflicting topic, or that of the name's topic. Later `items` win a tie.
 */
export function createCategorySuggester(
  items: readonly CategorisedItem[],
  findTopicCategoryId: (topic: CategoryTopic) => string | undefined,
): CategorySuggester {
  const itemsByFirstWord = groupBy(
    items.map((item) => ({ item, words: listSignificantWords(item.name) })).reverse(),
    ({ item, words }) => `${item.kind} ${words[0] ?? ''}`,
  );

  return (name, kind) => {
    const typedWords = listSignificantWords(name);
    if (typedWords.length === 0) return undefined;

    const topic = findCategoryTopic(name, kind);
    const candidates = itemsByFirstWord.get(`${kind} ${typedWords[0]}`) ?? [];
    const match =
      candidates.find(({ words }) => words.join() === typedWords.join()) ??
      candidates
        .slice(0, MAX_TOPIC_COMPARISONS)
        .find(({ item }) => !topic || findCategoryTopic(item.name, kind) === topic);
    return match?.item.categoryId ?? (topic && findTopicCategoryId(topic));
  };
}
