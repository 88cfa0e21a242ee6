import { type Ambiguity, type Choices, type Choose, findReadings } from './readings';
import { buildScript, type Script } from './script/buildScript';
import { createScope } from './script/createScope';
import { extractCode } from './script/extractCode';
import { splitLines } from './script/splitLines';
import { splitStatements } from './script/splitStatements';
import { TextError } from './textError';

export interface ParsedText extends Script {
  /** The settings and results under the variables of the app's own text, one a line. */
  readonly remarks: readonly string[];
  readonly isFromProgram: boolean;
}

type TextParseResult =
  | ({ readonly status: 'parsed' } & ParsedText)
  | Ambiguity<ParsedText>
  | { readonly status: 'error'; readonly message: string };

interface TextParseOptions {
  /** Those of the reading that the user picked from an earlier result. */
  readonly choices?: Choices;
  /** The letters that already have formulas, so that the text may write C(s) for C. */
  readonly formulaIds?: readonly string[];
}

/** A spreadsheet's =, a prompt, an import, a module's name, or the ; that ends a statement. */
const PROGRAM_SIGN = /^(?:=|>>|import |from )|\b(?:np|numpy|c?math|Math|sp|sympy)\.|;\s*(?:$|%)/;

function readText(text: string, formulaIds: readonly string[], choose: Choose): ParsedText {
  const { lines, remarks } = splitLines(text, choose);
  const statements = splitStatements(extractCode(lines));
  return {
    ...buildScript(statements, createScope(lines, statements, formulaIds, choose)),
    remarks,
    isFromProgram: lines.some((line) => PROGRAM_SIGN.test(line.text)),
  };
}

/** Converts the plain syntax, a script, or text from LaTeX, a PDF or a spreadsheet, to rows. */
export function parseExpressionText(
  text: string,
  { choices = {}, formulaIds = [] }: TextParseOptions = {},
): TextParseResult {
  try {
    const result = findReadings((choose) => readText(text, formulaIds, choose), choices);
    return result.status === 'parsed' ? { status: 'parsed', ...result.value } : result;
  } catch (error) {
    if (!(error instanceof TextError)) throw error;
    const { lineNumber, message } = error;
    const location = lineNumber && /[\n\r]/.test(text.trim()) ? `Line ${lineNumber}: ` : '';
    return { status: 'error', message: location + message };
  }
}
