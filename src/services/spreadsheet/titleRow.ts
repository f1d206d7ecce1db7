import { parseMonthName } from './cells/dates';
import { normalizeWords } from './cells/text';
import { parseKind } from './cells/words';
import { isYearTitle } from './columnTitles';
import type { TableRow } from '../../types/spreadsheet';

const TITLE_QUALIFIERS =
  /^((my|our|family|household|home|monthly|yearly|annual|meine?|unsere?) |familien|haushalts|monats|jahres|finanz(?!en)|(fix)?kosten)*/;
const TITLE_WORD = /^(budget( ?plan(ner)?)?|finances|overview|plan|buch|finanzen|ue?bersicht)$/;

/** True for "Our budget, 2027" and "January, 2027". In "Food budget, 2027", 2027 is an amount. */
export function isTitleWithYear({ cells }: TableRow): boolean {
  const [label = '', year = '', ...otherCells] = cells.filter(Boolean);
  if (!isYearTitle(year) || otherCells.length > 0) return false;
  const words = normalizeWords(label);
  return (
    TITLE_WORD.test(words.replace(TITLE_QUALIFIERS, '')) ||
    parseKind(words) === 'expense' ||
    parseMonthName(words) !== undefined
  );
}
