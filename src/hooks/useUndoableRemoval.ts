import { useToast } from '../context/ToastContext';
import { useAsyncAction } from './useAsyncAction';

interface Removal {
  remove: () => Promise<void>;
  restore: () => Promise<void>;
  /** The text of the toast that offers Undo. */
  message: string;
  onRemoved: () => void;
}

/** Returns a function that runs a removal and offers Undo. A failure of either shows a toast. */
export function useUndoableRemoval(): (removal: Removal) => Promise<void> {
  const { showToast } = useToast();
  const undo = useAsyncAction((restore: Removal['restore']) => restore());
  const removal = useAsyncAction(async ({ remove, restore, message, onRemoved }: Removal) => {
    await remove();
    onRemoved();
    showToast(message, { onUndo: () => undo.run(restore) });
  });
  return removal.run;
}
