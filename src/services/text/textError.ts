/**
 * Unwinds the stages of `parseExpressionText`, which returns it as an error result. `message` is
 * shown to the user.
 */
export class TextError extends Error {}
