import { createPastedVariables } from '@/src/services/export/pastedVariables';
import { type ParsedText, parseExpressionText } from '@/src/services/text/parseExpressionText';
import type { Choices } from '@/src/services/text/readings';
import { EMPTY_WORKSPACE } from '@/src/services/workspace/workspace';
import { insertNodes } from '@/src/services/workspace/workspaceInput';

export function insertParsedText({ row, assignments }: ParsedText, workspace = EMPTY_WORKSPACE) {
  const result = insertNodes(
    workspace,
    row,
    createPastedVariables(assignments, workspace.variables),
  );
  if (result.status !== 'applied') throw new Error(`insertNodes refused: ${result.message}`);
  return result.workspace;
}

/** Pastes `text` into `workspace`. Throws if Paste refuses it or asks. */
export function pasteWorkspace(text: string, workspace = EMPTY_WORKSPACE) {
  const result = parseExpressionText(text);
  if (result.status !== 'parsed')
    throw new Error(`"${text}" is ${result.status}: ${result.message}`);
  return insertParsedText(result, workspace);
}

/** Lists what `text` pastes as for every way of answering its questions. */
export function listAllReadings(text: string, choices?: Choices): ParsedText[] {
  const result = parseExpressionText(text, { choices });
  if (result.status === 'error') throw new Error(`"${text}" is refused: ${result.message}`);
  return result.status === 'parsed'
    ? [result]
    : result.readings.flatMap((reading) => listAllReadings(text, reading.choices));
}
