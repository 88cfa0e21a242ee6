import { type Ambiguity, type Choices, type Choose, findReadings } from './readings';
import { buildScript, type Script } from './script/buildScript';
import { createScope } from './script/createScope';
import { extractCode } from './script/extractCode';
import { splitLines } from './script/splitLines';
import { splitStatements } from './script/splitStatements';
import { TextError } from './textError';
import type { Destination } from './textScope';

export interface ParsedText extends Script {
  /** The settings and results under the variables of the app's own text. */
  readonly footerLines: readonly string[];
  readonly isFromProgram: boolean;
}

type TextParseResult =
  | ({ readonly status: 'parsed' } & ParsedText)
  | Ambiguity<ParsedText>
  | { readonly status: 'error'; readonly message: string };

function readText(text: string, destination: Destination, choose: Choose): ParsedText {
  const { lines, footerLines } = splitLines(text, choose);
  const statements = splitStatements(extractCode(lines));
  const scope = createScope(lines, statements, destination, choose);
  const isFromProgram = scope.dialect !== undefined;
  return { ...buildScript(statements, scope), footerLines, isFromProgram };
}

/**
 * Converts the plain syntax, a script, or text from LaTeX, a PDF or a spreadsheet, to rows.
 * `choices` are those of the reading that the user picked from an earlier result.
 */
export function parseExpressionText(
  text: string,
  { choices = {}, formulaIds = [], usedIds = [] }: Partial<Destination & { choices: Choices }> = {},
): TextParseResult {
  const destination = { formulaIds, usedIds };
  try {
    const result = findReadings((choose) => readText(text, destination, choose), choices);
    return result.status === 'parsed' ? { status: 'parsed', ...result.value } : result;
  } catch (error) {
    if (!(error instanceof TextError)) throw error;
    const { lineNumber, message } = error;
    const location = lineNumber && /[\n\r]/.test(text.trim()) ? `Line ${lineNumber}: ` : '';
    return { status: 'error', message: location + message };
  }
}
