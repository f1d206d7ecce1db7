export type OperationErrorCode =
  | 'writeFailed'
  | 'deleteFailed'
  | 'fileUnreadable'
  | 'shareFailed'
  | 'folderUnavailable'
  | 'passphraseUnavailable'
  | 'passphraseNotStored'
  | 'snapshotUnreadable'
  | 'snapshotDamaged'
  | 'noRawData'
  | 'timeout'
  | 'unknown';

/** A failed call to a device service. `code` selects the message that the user sees. */
export class OperationError extends Error {
  readonly code: OperationErrorCode;

  constructor(code: OperationErrorCode, cause?: unknown) {
    super(code, { cause });
    this.code = code;
  }
}

export const getErrorCode = (error: unknown): OperationErrorCode =>
  error instanceof OperationError ? error.code : 'unknown';

/** Runs `operation`, and wraps its error with `code` unless the error already has a code. */
export async function withErrorCode<Result>(
  code: OperationErrorCode,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof OperationError ? error : new OperationError(code, error);
  }
}
