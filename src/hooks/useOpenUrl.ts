import { useTranslation } from 'react-i18next';

import { useServices } from '../context/RuntimeContext';
import { useToast } from '../context/ToastContext';

/** Returns a function that hands `url` to another app and reports whether one took it. */
export function useOpenUrl(): (url: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { links } = useServices();
  const { showErrorToast } = useToast();

  return async (url) => {
    try {
      await links.openUrl(url);
      return true;
    } catch {
      showErrorToast(t('messages.notAvailable'));
      return false;
    }
  };
}
