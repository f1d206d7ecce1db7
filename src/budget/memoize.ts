/** Caches the result of `compute` for as long as its immutable argument is referenced. */
export function memoizeByIdentity<Argument extends object, Result extends object | string>(
  compute: (argument: Argument) => Result,
) {
  const results = new WeakMap<Argument, Result>();
  return (argument: Argument): Result => {
    let result = results.get(argument);
    if (result === undefined) {
      result = compute(argument);
      results.set(argument, result);
    }
    return result;
  };
}
