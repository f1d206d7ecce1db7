import { textStyles, type TextVariant } from '../../constants/tokens';

const NARROW_CHARACTERS = /[\sfijlrtI.,'’]/g;
const LONG_WORDS = /[A-Za-zÀ-ÿ]{7,}/g;
/** A word that starts with a sign or currency and grouped digits, unlike an account number or URL. */
const AMOUNT = /^\D{0,6}\d{1,3}[.,'’\s]\d/;
const NARROW_WIDTH_EM = 0.35;
const NORMAL_WIDTH_EM = 0.66;
/** The narrowest text column in which a detail line still reads well, at a font scale of 1. */
const MIN_COLUMN_WIDTH = 132;
/** The narrowest space in which a hyphenated title still reads well. */
const MIN_TITLE_WIDTH = 72;
/** In a narrower row only short amounts could have a column, and a list's amounts would zigzag. */
const MIN_TWO_COLUMN_WIDTH = 220;
/** The same for amounts beside the title. */
const MIN_SHARED_LINE_WIDTH = 180;
/** From this font scale on, few amounts fit beside a title, so every row puts its amount below. */
const MIN_STACKED_FONT_SCALE = 1.5;

/** Estimates the width in points. Measuring would cost a second layout pass for every row. */
export function estimateTextWidth(text: string, variant: TextVariant): number {
  const normalCount = text.replace(NARROW_CHARACTERS, '').length;
  const widthEm = normalCount * NORMAL_WIDTH_EM + (text.length - normalCount) * NARROW_WIDTH_EM;
  return widthEm * textStyles[variant].fontSize;
}

/** The width below which `text` would break inside a word, at a font scale of 1. */
export function estimateLongestWordWidth(text: string, variant: TextVariant): number {
  return Math.max(...text.split(/[ -]/).map((word) => estimateTextWidth(word, variant)));
}

/** The words of `text` that are wider than `lineWidth`, at a font scale of 1. */
export function listOverlongWords(text: string, variant: TextVariant, lineWidth: number): string[] {
  if (text.length * NORMAL_WIDTH_EM * textStyles[variant].fontSize <= lineWidth) return [];
  return (
    text.match(LONG_WORDS)?.filter((word) => estimateTextWidth(word, variant) > lineWidth) ?? []
  );
}

/** The largest font scale, at least 1, at which every amount in `text` fits into `lineWidth`. */
export function findMaxAmountScale(text: string, variant: TextVariant, lineWidth: number): number {
  const amounts = text.split(/[ \n]/).filter((word) => AMOUNT.test(word));
  const width = Math.max(0, ...amounts.map((amount) => estimateTextWidth(amount, variant)));
  return Math.max(lineWidth / width, 1);
}

interface RowTexts {
  title: string;
  value?: string;
  valueDetail?: string;
  hasFullWidthLines?: boolean;
}

interface RowLayout {
  valuePosition: 'ownColumn' | 'besideTitle' | 'belowTitle' | 'ownLine';
  /** The width that is left for the title, in points. */
  titleWidth: number;
}

/** Places a row's amount so that it is never truncated, and so that few words of the title break. */
export function chooseRowLayout(texts: RowTexts, width: number, fontScale: number): RowLayout {
  if (fontScale >= MIN_STACKED_FONT_SCALE) return { valuePosition: 'ownLine', titleWidth: width };

  const { title, value = '', valueDetail = '' } = texts;
  const valueWidth = estimateTextWidth(value, 'row') * fontScale;
  const titleWidth = width - valueWidth;
  if (texts.hasFullWidthLines) {
    if (width < MIN_SHARED_LINE_WIDTH * fontScale)
      return { valuePosition: 'ownLine', titleWidth: width };
    if (titleWidth >= MIN_TITLE_WIDTH * fontScale)
      return { valuePosition: 'besideTitle', titleWidth };
  }

  const columnWidth = Math.max(valueWidth, estimateTextWidth(valueDetail, 'small') * fontScale);
  if (columnWidth === 0) return { valuePosition: 'ownColumn', titleWidth };

  const wordWidth = estimateLongestWordWidth(title, 'row') * fontScale;
  const columnsWidth = Math.max(wordWidth, MIN_COLUMN_WIDTH * fontScale) + columnWidth;
  if (Math.max(columnsWidth, MIN_TWO_COLUMN_WIDTH * fontScale) <= width)
    return { valuePosition: 'ownColumn', titleWidth: width - columnWidth };
  if (wordWidth <= titleWidth) return { valuePosition: 'besideTitle', titleWidth };
  return { valuePosition: 'belowTitle', titleWidth: width };
}
