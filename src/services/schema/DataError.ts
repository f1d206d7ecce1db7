export type DataProblem =
  | 'empty'
  | 'tooLarge'
  | 'notText'
  | 'cutOff'
  | 'foreign'
  | 'noPayload'
  | 'newer'
  | 'tooManyIterations'
  | 'wrongPassphrase'
  | 'missing'
  | 'invalid'
  | 'date'
  | 'amount'
  | 'duplicate'
  | 'dangling';

const MAX_VALUE_LENGTH = 40;

/** Why stored data or a file cannot be opened, and where in it the fault lies. */
export class DataError extends Error {
  readonly problem: DataProblem;
  readonly value: string;
  readonly path: (string | number)[];

  constructor(problem: DataProblem, value?: unknown, path: (string | number)[] = []) {
    super(problem);
    const text = JSON.stringify(value) ?? '';
    this.problem = problem;
    this.value = text.length > MAX_VALUE_LENGTH ? `${text.slice(0, MAX_VALUE_LENGTH)}…` : text;
    this.path = path;
  }

  /** Such as `recurringItems[2].startDate`. */
  get place(): string {
    return this.path
      .map((key, index) => (typeof key === 'number' ? `[${key}]` : index > 0 ? `.${key}` : key))
      .join('');
  }
}
