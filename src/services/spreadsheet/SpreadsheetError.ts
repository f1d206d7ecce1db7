export type SpreadsheetProblem =
  | 'empty'
  | 'tooLarge'
  | 'tooLargeUnpacked'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'json'
  | 'unsupported'
  | 'unknownEncoding'
  | 'legacyWorkbook'
  | 'unreadableWorkbook'
  | 'unclosedQuote'
  | 'noTable';

/** The reason why a whole file or paste is refused. */
export class SpreadsheetError extends Error {
  readonly problem: SpreadsheetProblem;
  readonly rowNumber: number | undefined;

  constructor(problem: SpreadsheetProblem, rowNumber?: number) {
    super(`The spreadsheet was refused: problem=${problem}, rowNumber=${rowNumber}.`);
    this.problem = problem;
    this.rowNumber = rowNumber;
  }
}
