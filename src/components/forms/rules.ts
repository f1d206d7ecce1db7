import type { TFunction } from 'i18next';
import { string } from 'yup';

import { countCharacters, isSameName } from '../../budget/names';
import type { Format } from '../../i18n/format';

/** A text field's rule, from a function that names what is wrong with the text. */
export const textRule = (problemOf: (text: string) => string | undefined) =>
  string()
    .defined()
    .test((text, { createError }) => {
      const problem = problemOf(text);
      // As a function, since yup would fill in a `${…}` that the user typed.
      return problem === undefined || createError({ message: () => problem });
    });

export const nameRule = (t: TFunction, max: number, takenNames: readonly string[] = []) =>
  textRule((text) => {
    const length = countCharacters(text);
    if (length === 0) return t('forms.nameEmpty');
    if (length > max) return t('forms.nameTooLong', { max });
    const name = takenNames.find((taken) => isSameName(taken, text));
    return name && t('forms.nameTaken', { name });
  });

export const amountRule = (format: Format, { optional = false, allowZero = false } = {}) =>
  textRule((text) => {
    const parsed = format.parseAmount(text, { allowZero });
    return optional && parsed.problem === 'empty' ? undefined : format.amountProblem(parsed);
  });

/** The whole number that was typed, if it is one and lies in the range. */
export function parseWholeNumber(text: string, min: number, max: number): number | undefined {
  const value = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
  return value >= min && value <= max ? value : undefined;
}

export const wholeNumberRule = (t: TFunction, min: number, max: number) =>
  textRule((text) =>
    parseWholeNumber(text, min, max) === undefined
      ? t('forms.wholeNumber', { min, max })
      : undefined,
  );
