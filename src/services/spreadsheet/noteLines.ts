import type { DecimalSign } from '../../i18n/region';

const SAMPLE_SIZE = 50;
/** A name, an amount and an optional interval, as in "- Rent: 795.00 monthly". */
const NOTE_LINE =
  /^(?:[-•*] )?([^\t;,|"]{1,80}?):? +(?:[-–=] )?([-+]?[$€£]? ?\d[\d.,']*(?: ?[$€£])?)(?: +([^\d\t;,|"]+))?$/;
const DECIMAL_COMMA = /^[^,]*\d,\d\d(?![\d.])[^,]*$/;

/** Returns `undefined` unless `text` is a typed note, whose lines have no delimiter. */
export function splitNoteLines(text: string, decimalSign: DecimalSign): string[][] | undefined {
  const lines = text.split(/\r?\n/).map((line) => line.trim());
  const sample = lines.slice(0, SAMPLE_SIZE).filter((line) => /[\d,]/.test(line));
  // "Locker 1,10" is two cells of CSV, except in a region with a decimal comma.
  const usesDecimalCommas =
    decimalSign === ',' && sample.every((line) => !/,\S/.test(line) || DECIMAL_COMMA.test(line));
  const matches = sample.filter((line) => NOTE_LINE.test(line));
  const isNote =
    matches.length > sample.length / 2 &&
    (usesDecimalCommas || matches.some((line) => !line.includes(',')));
  if (!isNote) return undefined;

  return lines.map((line) => {
    const [, name = line, amount = '', suffix = ''] = NOTE_LINE.exec(line) ?? [];
    return [name, `${amount} ${suffix}`];
  });
}
