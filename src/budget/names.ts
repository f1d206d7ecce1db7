const EMOJI_JOINS = /\u200D.|\uFE0F|\u20E3|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]/gu;
const FLAGS = /[\u{1F1E6}-\u{1F1FF}]{2}/gu;
const ACCENTS = /[\u0300-\u036F]/g;
const APOSTROPHES = /[‘’ʼ`´]/g;

/** A name as it is stored: trimmed, on one line and in one Unicode form. */
export function cleanName(typed: string): string {
  return typed.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Counts characters as people see them, so that an emoji is one. Hermes has no `Intl.Segmenter`. */
export function countCharacters(name: string): number {
  return [...cleanName(name).replace(EMOJI_JOINS, '').replace(FLAGS, '.')].length;
}

/** Whether two names differ only in case, spacing or Unicode form. */
export function isSameName(first: string, second: string): boolean {
  const fold = (name: string) => cleanName(name).normalize('NFKC').toLowerCase().toUpperCase();
  return fold(first) === fold(second);
}

/** A name without case and accents and with one kind of apostrophe, for searching and sorting. */
export function toSearchKey(name: string): string {
  return cleanName(name)
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .toLowerCase()
    .replace(/ß/g, 'ss');
}
