import { useState } from 'react';

import { useServices } from '@/src/context/ServicesContext';
import { useStores } from '@/src/context/StoresContext';
import { useShowToast } from '@/src/context/ToastContext';
import { useWorkspaceActions } from '@/src/context/useWorkspace';
import { createPastedVariables, getDestination } from '@/src/services/export/pastedVariables';
import { type ParsedText, parseExpressionText } from '@/src/services/text/parseExpressionText';
import type { Choices } from '@/src/services/text/readings';
import { listReplacedFormulaIds } from '@/src/services/variables/variable';
import type { Workspace } from '@/src/services/workspace/workspace';

import { useOfferSettings } from './useOfferSettings';

export type PasteQuestion =
  | {
      readonly kind: 'reading';
      readonly message: string;
      readonly readings: readonly ParsedText[];
      readonly onSelect: (readingIndex: number) => void;
    }
  | {
      readonly kind: 'replacement';
      readonly symbolIds: readonly string[];
      readonly onConfirm: () => void;
    };

interface Paste {
  /** What the user must answer before the paste changes anything. */
  readonly question: PasteQuestion | null;
  readonly pasteClipboard: () => Promise<void>;
  readonly cancelPaste: () => void;
}

export function usePaste(): Paste {
  const { clipboard } = useServices();
  const stores = useStores();
  const { insertNodes, setVariables } = useWorkspaceActions();
  const showToast = useShowToast();
  const offerSettings = useOfferSettings();
  const [question, setQuestion] = useState<PasteQuestion | null>(null);

  function getWorkspace(): Workspace {
    return stores.workspaces[stores.activeWorkspaceId.getState()].getState();
  }

  function pasteParsedText(text: ParsedText): void {
    const workspace = getWorkspace();
    // An open formula receives the row, so the text does not also assign its letter.
    const variables = createPastedVariables(
      text.assignments.filter(({ symbolId }) => symbolId !== workspace.openFormula?.symbolId),
      workspace.variables,
    );
    const insertAll = (): void => {
      setQuestion(null);
      const isApplied =
        text.row.length > 0 ? insertNodes(text.row, variables) : setVariables(variables);
      if (isApplied) offerSettings(text);
    };
    const symbolIds = listReplacedFormulaIds(workspace.variables, variables);
    if (symbolIds.length === 0) insertAll();
    else setQuestion({ kind: 'replacement', symbolIds, onConfirm: insertAll });
  }

  function pasteText(text: string, choices?: Choices): void {
    const result = parseExpressionText(text, { choices, ...getDestination(getWorkspace()) });
    switch (result.status) {
      case 'parsed':
        return pasteParsedText(result);
      case 'ambiguous':
        return setQuestion({
          kind: 'reading',
          message: result.message,
          readings: result.readings.map(({ value }) => value),
          onSelect: (index) => pasteText(text, result.readings[index].choices),
        });
      case 'error':
        return showToast(result.message);
    }
  }

  async function pasteClipboard(): Promise<void> {
    const text = await clipboard.getText().catch(() => null);
    if (text === null) {
      showToast('Couldn’t read the clipboard');
    } else if (text === '') {
      // iOS also returns an empty string when the user denies the paste.
      showToast('The clipboard has no text to paste');
    } else {
      pasteText(text);
    }
  }

  return { question, pasteClipboard, cancelPaste: () => setQuestion(null) };
}
