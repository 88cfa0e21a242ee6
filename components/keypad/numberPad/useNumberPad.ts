import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import { parseNumberInput } from '@/src/services/formatting/parseNumberInput';

export interface NumberPadField {
  /** The accessibility label. */
  readonly label: string;
  /** Drawn before the field. */
  readonly caption?: string;
  /** The current number, which the field keeps while nothing is typed. */
  readonly value: number;
  /** The text of `value`. Absent: it is written with its SI prefix. */
  readonly placeholder?: string;
}

export interface NumberPadOptions {
  readonly fields: readonly NumberPadField[];
  readonly initialFieldIndex?: number;
  /**
   * Receives the number and the typed text of each field, once all are readable and one is typed.
   * It applies them and returns null, or returns the user's message for a rejection.
   */
  readonly onSubmit: (values: number[], texts: string[]) => string | null;
  readonly onClose: () => void;
}

interface Draft {
  /** By field index. A field in which nothing was typed has no entry. */
  readonly texts: Readonly<Partial<Record<number, string>>>;
  readonly fieldIndex: number;
  readonly rejection: string | null;
}

export interface NumberPadState extends Draft {
  readonly fields: readonly NumberPadField[];
  readonly editText: (getNextText: (text: string) => string) => void;
  readonly selectField: (fieldIndex: number) => void;
  readonly setRejection: (rejection: string | null) => void;
  /** Submits and clears the typed texts. Returns false if they are rejected. */
  readonly submitTexts: () => boolean;
  readonly submitAndClose: () => void;
  /** For a tap outside the pad: submits the texts, or discards them if they were just rejected. */
  readonly dismissPad: () => void;
  readonly closePad: () => void;
}

export function useNumberPad({
  fields,
  initialFieldIndex = 0,
  onSubmit,
  onClose,
}: NumberPadOptions): NumberPadState {
  // Not React state, because fast typing can press Done before the last digit has rendered.
  const [store] = useState(() =>
    createStore<Draft>(() => ({ texts: {}, fieldIndex: initialFieldIndex, rejection: null })),
  );

  function editText(getNextText: (text: string) => string): void {
    store.setState(({ texts, fieldIndex }) => ({
      texts: { ...texts, [fieldIndex]: getNextText(texts[fieldIndex] ?? '') },
      rejection: null,
    }));
  }

  function applyTexts(texts: string[]): string | null {
    const values = fields.map(({ value }) => value);
    for (const [fieldIndex, text] of texts.entries()) {
      if (text === '') continue;
      const input = parseNumberInput(text);
      if (input.status === 'error') {
        store.setState({ fieldIndex });
        return input.message;
      }
      values[fieldIndex] = input.value;
    }
    return onSubmit(values, texts);
  }

  function submitTexts(): boolean {
    const texts = fields.map((_, fieldIndex) => store.getState().texts[fieldIndex]?.trim() ?? '');
    const rejection = texts.some((text) => text !== '') ? applyTexts(texts) : null;
    store.setState(rejection === null ? { texts: {}, rejection } : { rejection });
    return rejection === null;
  }

  function submitAndClose(): void {
    if (submitTexts()) onClose();
  }

  const draft = useStore(store);
  return {
    ...draft,
    fields,
    editText,
    selectField: (fieldIndex) => store.setState({ fieldIndex }),
    setRejection: (rejection) => store.setState({ rejection }),
    submitTexts,
    submitAndClose,
    dismissPad: draft.rejection === null ? submitAndClose : onClose,
    closePad: onClose,
  };
}
