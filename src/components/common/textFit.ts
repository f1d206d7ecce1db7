import { MAX_FONT_SCALE, textStyles, type TextVariant } from '../../constants/tokens';

const NARROW_CHARACTERS = /[\sfijlrtI.,'’]/g;
const NARROW_WIDTH_EM = 0.35;
const NORMAL_WIDTH_EM = 0.66;
/** The narrowest text column in which a detail line still reads well, at a font scale of 1. */
const MIN_COLUMN_WIDTH = 132;
/** The narrowest space in which a truncated title is still recognisable. */
const MIN_TITLE_WIDTH = 72;
/** In a narrower row only short amounts could have a column, and a list's amounts would zigzag. */
const MIN_TWO_COLUMN_WIDTH = 220;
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

interface RowTexts {
  title: string;
  value?: string;
  valueDetail?: string;
  hasFullWidthLines?: boolean;
}

interface RowLayout {
  valuePosition: 'ownColumn' | 'besideTitle' | 'belowTitle' | 'ownLine';
  /** 1 truncates a word that is wider than the row, which would otherwise break with no hyphen. */
  titleLineCount: number;
  /** Keeps a large title small enough for its longest word. */
  maxTitleFontScale?: number;
}

/** Places a row's amount so that it is never truncated and no word of the title breaks. */
export function chooseRowLayout(texts: RowTexts, width: number, fontScale: number): RowLayout {
  const { title, value = '', valueDetail = '' } = texts;
  const unscaledWidth = width / Math.min(fontScale, MAX_FONT_SCALE);
  const wordWidth = estimateLongestWordWidth(title, 'row');
  if (fontScale >= MIN_STACKED_FONT_SCALE) {
    return {
      valuePosition: 'ownLine',
      titleLineCount: wordWidth <= width ? 4 : 1,
      maxTitleFontScale: Math.max(1, Math.min(width / wordWidth, MAX_FONT_SCALE)),
    };
  }

  const valueWidth = estimateTextWidth(value, 'row');
  const titleWidth = unscaledWidth - valueWidth;
  if (texts.hasFullWidthLines && titleWidth >= MIN_TITLE_WIDTH)
    return { valuePosition: 'besideTitle', titleLineCount: wordWidth <= titleWidth ? 2 : 1 };

  const valueColumnWidth = Math.max(valueWidth, estimateTextWidth(valueDetail, 'small'));
  const titleLineCount = wordWidth <= unscaledWidth ? 2 : 1;
  const columnsWidth = Math.max(wordWidth, MIN_COLUMN_WIDTH) + valueColumnWidth;

  if (valueColumnWidth === 0 || Math.max(columnsWidth, MIN_TWO_COLUMN_WIDTH) <= unscaledWidth)
    return { valuePosition: 'ownColumn', titleLineCount };
  if (wordWidth <= titleWidth) return { valuePosition: 'besideTitle', titleLineCount };
  return { valuePosition: 'belowTitle', titleLineCount };
}
