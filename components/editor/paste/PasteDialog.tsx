import type { ComponentProps, ReactNode } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { formatSymbolId } from '@/src/services/editor/formatSymbol';

import { ReadingList } from './ReadingList';
import type { PasteQuestion } from './usePaste';

interface PasteDialogProps {
  readonly question: PasteQuestion;
  readonly onCancel: () => void;
}

function describeQuestion(
  question: PasteQuestion,
): Omit<ComponentProps<typeof Dialog>, 'onDismiss'> {
  if (question.kind === 'reading') {
    const { message, readings, onSelect } = question;
    const children = <ReadingList key={message} readings={readings} onSelect={onSelect} />;
    return { title: 'Which do you mean?', message, actions: [], children };
  }
  const names = question.symbolIds.map(formatSymbolId);
  const isSingle = names.length === 1;
  const nameList = isSingle ? names[0] : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
  return {
    title: isSingle ? `Replace ${names[0]}?` : `Replace ${names.length} formulas?`,
    message: `The text defines ${nameList} differently from this workspace.`,
    actions: [{ label: 'Replace', variant: 'destructive', onPress: question.onConfirm }],
  };
}

/** One dialog asks each question in turn, since iOS cannot present one while another is closing. */
export function PasteDialog({ question, onCancel }: PasteDialogProps): ReactNode {
  return <Dialog {...describeQuestion(question)} onDismiss={onCancel} />;
}
