import { toSearchKey } from './names';
import {
  CATEGORY_KEYWORDS,
  type CategoryTopic,
  type KeywordTable,
} from '../constants/categoryKeywords';
import type { ItemKind } from '../types/item';

/** A shorter keyword must be a whole word, so that "rent" does not match "parent". */
const MIN_COMPOUND_PART_LENGTH = 5;
const MAX_KEYWORD_LENGTH = 20;
const MAX_PHRASE_WORDS = 3;

type KeywordIndex = Map<string, CategoryTopic>;
const indexesByKind: Partial<Record<ItemKind, KeywordIndex[]>> = {};

/** The words of `name`, without case, accents or punctuation. "ü", "ue" and "u" are equal. */
export function splitWords(name: string): string[] {
  return toSearchKey(name)
    .replace(/([aou])e/g, '$1')
    .split(/[\s!-/:-@[-`{-~‐-‟]+/)
    .filter(Boolean);
}

function indexKeywords(table: KeywordTable): KeywordIndex {
  const index: KeywordIndex = new Map();
  for (const [topic, keywords] of Object.entries(table) as [CategoryTopic, string][]) {
    for (const phrase of keywords.split(/\s+/)) index.set(splitWords(phrase).join(''), topic);
  }
  return index;
}

/** Each word and phrase, its singular, and both ends of a compound word, the longest first. */
function listKeywordCandidates(words: readonly string[]): string[] {
  const candidates: string[] = [];
  words.forEach((word, index) => {
    for (let wordCount = 1; wordCount <= MAX_PHRASE_WORDS; wordCount += 1) {
      const phrase = words.slice(index, index + wordCount).join('');
      candidates.push(phrase, phrase.replace(/e?s$/, ''), phrase.replace(/s$/, ''));
    }
    const maxLength = Math.min(word.length - 1, MAX_KEYWORD_LENGTH);
    for (let length = MIN_COMPOUND_PART_LENGTH; length <= maxLength; length += 1) {
      candidates.push(word.slice(-length), word.slice(0, length));
    }
  });
  return candidates.sort((first, second) => second.length - first.length);
}

/** The topic of the longest keyword in `name`, or `undefined` if it contains none. */
export function findCategoryTopic(name: string, kind: ItemKind): CategoryTopic | undefined {
  const candidates = listKeywordCandidates(splitWords(name));
  indexesByKind[kind] ??= CATEGORY_KEYWORDS[kind].map(indexKeywords);
  for (const index of indexesByKind[kind]) {
    const keyword = candidates.find((candidate) => index.has(candidate));
    if (keyword) return index.get(keyword);
  }
  return undefined;
}
