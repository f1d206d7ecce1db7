import { OperationError } from './OperationError';

/** Rejects with the code `timeout` after `timeoutMs`. It does not cancel the operation. */
export function withTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new OperationError('timeout')), timeoutMs);
    void operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
