import { useStores } from '@/src/context/StoresContext';
import { useShowToast } from '@/src/context/ToastContext';
import { useActiveWorkspaceId, useWorkspaceActions } from '@/src/context/useWorkspace';
import type { SliderEdit } from '@/src/services/variables/sliders/sliderEdits';
import { getVariable, type NumberVariable } from '@/src/services/variables/variable';

export type CreateSliderEdit = (variable: NumberVariable) => SliderEdit;

/** Returns a function that applies an edit as one undo step, or returns the message that rejects it. */
export function useEditSlider(symbolId: string): (createEdit: CreateSliderEdit) => string | null {
  const store = useStores().workspaces[useActiveWorkspaceId()];
  const { setVariables } = useWorkspaceActions();
  const showToast = useShowToast();

  return (createEdit) => {
    // The store is read directly, because one tap can apply a typed number and then a step from it.
    const variable = getVariable(store.getState().variables, symbolId);
    if (variable.kind !== 'number') return null;
    const edit = createEdit(variable);
    if (edit.status === 'error') return edit.message;
    if (edit.variable === variable) return null;
    if (setVariables([edit.variable]) && edit.notice) showToast(edit.notice);
    return null;
  };
}
