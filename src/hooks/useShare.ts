import { useServices } from '../context/RuntimeContext';
import { useToast } from '../context/ToastContext';
import type { SharedFile } from '../services/device/types';
import { useErrorMessage } from './useErrorMessage';

interface ShareActions {
  shareFile: (file: SharedFile) => void;
  shareText: (text: string) => void;
}

/** Opens the share sheet without waiting for it, because its promise may never settle. */
export function useShare(): ShareActions {
  const { sharing } = useServices();
  const { showErrorToast } = useToast();
  const getErrorMessage = useErrorMessage();

  function showFailure(error: unknown): void {
    showErrorToast(getErrorMessage(error));
  }

  return {
    shareFile: (file) => void sharing.shareFile(file).catch(showFailure),
    shareText: (text) => void sharing.shareText(text).catch(showFailure),
  };
}
