import { useServices } from '@/src/context/ServicesContext';
import { useShowToast } from '@/src/context/ToastContext';

/** Returns a function that copies `text` and shows `confirmation`, or the failure, in a toast. */
export function useCopyText(): (text: string, confirmation: string) => Promise<void> {
  const { clipboard } = useServices();
  const showToast = useShowToast();
  return async (text, confirmation) => {
    const isAccepted = await clipboard.setText(text).catch(() => false);
    showToast(isAccepted ? confirmation : 'Couldn’t copy to the clipboard');
  };
}
