import type { ReactNode } from 'react';

import { useCopyText } from '@/components/result/useCopyText';
import { useStores } from '@/src/context/StoresContext';
import { formatWorkspaceText } from '@/src/services/export/workspaceText';
import { getEditorState, type Workspace } from '@/src/services/workspace/workspace';

import { ClipboardToolbar } from './ClipboardToolbar';
import { PasteDialog } from './paste/PasteDialog';
import { usePaste } from './paste/usePaste';

interface ClipboardMenuProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

/** Copy and Paste for what the editor shows, as an overlay that fills its parent. */
export function ClipboardMenu({ isOpen, onClose }: ClipboardMenuProps): ReactNode {
  const { settings } = useStores();
  const copyText = useCopyText();
  const { question, pasteClipboard, cancelPaste } = usePaste();

  function copyExpression(workspace: Workspace): Promise<void> {
    onClose();
    const { row } = getEditorState(workspace);
    return copyText(
      formatWorkspaceText(row, workspace.variables, settings.getState()),
      'Expression copied',
    );
  }

  function pasteExpression(): Promise<void> {
    onClose();
    return pasteClipboard();
  }

  return (
    <>
      {isOpen && (
        <ClipboardToolbar onCopy={copyExpression} onPaste={pasteExpression} onClose={onClose} />
      )}
      {question && <PasteDialog question={question} onCancel={cancelPaste} />}
    </>
  );
}
