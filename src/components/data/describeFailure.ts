import type { TFunction } from 'i18next';

import { DataError } from '../../services/schema/DataError';

/** Names what is wrong with the data, or gives `otherwise` when the device was at fault. */
export function describeFailure(t: TFunction, error: unknown, otherwise: string): string {
  if (!(error instanceof DataError)) return otherwise;
  return t(`importing.problem.${error.problem}`, { place: error.place, value: error.value });
}
