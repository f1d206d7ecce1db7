import { countCharacters, toSearchKey } from '../../../budget/names';

/** A formula, a number or a numeric date, after any apostrophes. */
const CONVERTIBLE_TEXT = /^'*([=+\-@]|\d[\d .,:/%-]*$)/;
/** Direction marks, zero-width spaces and control characters. The joiner in emoji is not included. */
const INVISIBLE = /[\u0000\u001A\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;

/** Prefixes an apostrophe where a spreadsheet program would evaluate or convert `text`. */
export const escapeText = (text: string) => (CONVERTIBLE_TEXT.test(text) ? `'${text}` : text);

/** Trims `cell`, and reverses `escapeText`. */
export function cleanCell(cell: string): string {
  const text = cell && cell.replace(INVISIBLE, '').trim();
  return text.startsWith("'") && CONVERTIBLE_TEXT.test(text) ? text.slice(1) : text;
}

/** Lower-case words without accents or punctuation: "Fällig_am:" becomes "fallig am". */
export function normalizeWords(text: string): string {
  return (
    text &&
    toSearchKey(text)
      .replace(/[^a-z0-9]+/g, ' ')
      .trim()
  );
}

/** Each pattern is tested against the result of `normalizeWords`. The first match applies. */
export type Vocabulary<Value> = readonly (readonly [pattern: RegExp, value: Value])[];

export function lookUpWords<Value>(vocabulary: Vocabulary<Value>, text: string): Value | undefined {
  if (text === '') return undefined;
  const words = normalizeWords(text);
  return vocabulary.find(([pattern]) => pattern.test(words))?.[1];
}

/** Reads a whole number of up to three digits, also in the form "4.0". */
export function parseCount(cell: string): number | undefined {
  return /^\d{1,3}([.,]00?)?$/.test(cell) ? parseInt(cell, 10) : undefined;
}

/** Shortens `name` to `maxLength` characters, an ellipsis included. */
export function truncateName(name: string, maxLength: number): string {
  return countCharacters(name) <= maxLength
    ? name
    : `${[...name].slice(0, maxLength - 1).join('')}…`;
}
