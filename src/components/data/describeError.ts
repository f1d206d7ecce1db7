import type { TFunction } from 'i18next';

import { describeLimit } from '../../i18n/limits';
import { getErrorCode } from '../../services/OperationError';
import { DataError } from '../../services/schema/DataError';
import { LimitError } from '../../services/schema/fileLimits';

/** Returns the message that tells the user the cause of `error`. */
export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof LimitError)
    return `${t('limits.notImported')} ${describeLimit(t, error.limit)}`;
  if (!(error instanceof DataError)) return t(`data.errors.${getErrorCode(error)}`);
  return t(`importing.problem.${error.problem}`, { place: error.place, value: error.value });
}
