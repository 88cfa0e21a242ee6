import { type ReactNode, useState } from 'react';

import { useCopyText } from '@/components/result/useCopyText';
import { Dialog } from '@/components/ui/Dialog';
import { useServices } from '@/src/context/ServicesContext';
import { useShowToast } from '@/src/context/ToastContext';
import { useWorkspaceActions } from '@/src/context/useWorkspace';
import type { Row } from '@/src/services/editor/nodes';
import type { BareLog } from '@/src/services/text/callTable';
import { formatExpressionText } from '@/src/services/text/formatExpressionText';
import { parseExpressionText } from '@/src/services/text/parseExpressionText';

import { ClipboardToolbar } from './ClipboardToolbar';

const LOG_CHOICES = [
  { label: 'Natural', bareLog: 'ln' },
  { label: 'Base 10', bareLog: 'log10' },
] as const;

interface ClipboardMenuProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

/** Copy and Paste for the active expression, as an overlay that fills its parent. */
export function ClipboardMenu({ isOpen, onClose }: ClipboardMenuProps): ReactNode {
  const { clipboard } = useServices();
  const { insertNodes } = useWorkspaceActions();
  const showToast = useShowToast();
  const copyText = useCopyText();
  const [textWithBareLog, setTextWithBareLog] = useState<string | null>(null);

  function copyExpression(row: Row): Promise<void> {
    onClose();
    return copyText(formatExpressionText(row), 'Expression copied');
  }

  function insertText(text: string, bareLog?: BareLog): void {
    const result = parseExpressionText(text, { bareLog });
    setTextWithBareLog(result.status === 'ambiguousLog' ? text : null);
    if (result.status === 'parsed') {
      insertNodes(result.row);
    } else if (result.status === 'error') {
      showToast(result.message);
    }
  }

  async function pasteExpression(): Promise<void> {
    onClose();
    const text = await clipboard.getText().catch(() => null);
    if (text === null) {
      showToast('Couldn’t read the clipboard');
    } else if (text === '') {
      // iOS also returns an empty string when the user denies the paste.
      showToast('The clipboard has no text to paste');
    } else {
      insertText(text);
    }
  }

  return (
    <>
      {isOpen && (
        <ClipboardToolbar onCopy={copyExpression} onPaste={pasteExpression} onClose={onClose} />
      )}
      {textWithBareLog !== null && (
        <Dialog
          title="Which logarithm is “log”?"
          message="MATLAB and Python mean the natural logarithm. Spreadsheets and most textbooks mean base 10."
          actions={LOG_CHOICES.map(({ label, bareLog }) => ({
            label,
            variant: 'secondary',
            onPress: () => insertText(textWithBareLog, bareLog),
          }))}
          onDismiss={() => setTextWithBareLog(null)}
        />
      )}
    </>
  );
}
