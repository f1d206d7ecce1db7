import type { TFunction } from 'i18next';

import { getErrorCode } from '../../services/OperationError';
import { DataError } from '../../services/schema/DataError';

/** Returns the message that tells the user the cause of `error`. */
export function describeError(t: TFunction, error: unknown): string {
  if (!(error instanceof DataError)) return t(`data.errors.${getErrorCode(error)}`);
  return t(`importing.problem.${error.problem}`, { place: error.place, value: error.value });
}
