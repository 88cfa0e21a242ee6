import { checkAmbiguities, NOTATION_AMBIGUITIES, SOURCE_AMBIGUITIES } from './ambiguities';
import { buildRow } from './buildRow';
import type { BareLog } from './callTable';
import { extractExpression } from './extractExpression';
import { normalizeText } from './normalizeText';
import { checkNumbers } from './numberChecks';
import { resolveSymbols } from './resolveSymbols';
import { rewriteLatex } from './rewriteLatex';
import { rewriteNotation } from './rewriteNotation';
import { TextError } from './textError';
import { checkLength } from './textLimits';
import { tokenizeText } from './tokenizeText';
import { findLimitError } from '../editor/limits';
import type { Row } from '../editor/nodes';

type TextParseResult =
  | { readonly status: 'parsed'; readonly row: Row }
  /** The text is readable, but has a `log` without a base and `bareLog` was not given. */
  | { readonly status: 'ambiguousLog' }
  | { readonly status: 'error'; readonly message: string };

function convertTextToRow(text: string, resolveBareLog: () => BareLog): Row {
  checkLength(text);
  checkAmbiguities(text, SOURCE_AMBIGUITIES);
  const plainText = rewriteNotation(extractExpression(rewriteLatex(normalizeText(text))));
  checkAmbiguities(plainText, NOTATION_AMBIGUITIES);
  const lexemes = tokenizeText(plainText);
  checkNumbers(lexemes);
  const row = buildRow(resolveSymbols(lexemes), resolveBareLog);
  const limitMessage = findLimitError(row);
  if (limitMessage) {
    throw new TextError(limitMessage);
  }
  return row;
}

/** Converts the plain syntax, or text from code, LaTeX, a PDF or a spreadsheet, to a row. */
export function parseExpressionText(
  text: string,
  { bareLog }: { bareLog?: BareLog } = {},
): TextParseResult {
  let hasBareLog = false;
  try {
    const row = convertTextToRow(text, () => {
      hasBareLog = true;
      return bareLog ?? 'log10';
    });
    return hasBareLog && !bareLog ? { status: 'ambiguousLog' } : { status: 'parsed', row };
  } catch (error) {
    if (error instanceof TextError) {
      return { status: 'error', message: error.message };
    }
    throw error;
  }
}
