/** Unwinds the stages of `parseExpressionText`, which shows `message` to the user. */
export class TextError extends Error {
  readonly lineNumber?: number;

  constructor(message: string, lineNumber?: number) {
    super(message);
    this.lineNumber = lineNumber;
  }
}

/** Calls `read`, and attributes any TextError that it throws to `lineNumber`. */
export function readAtLine<Result>(lineNumber: number, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw error instanceof TextError ? new TextError(error.message, lineNumber) : error;
  }
}
