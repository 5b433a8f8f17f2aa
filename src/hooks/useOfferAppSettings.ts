import { useTranslation } from 'react-i18next';

import { useConfirm } from '../context/DialogContext';
import { useServices } from '../context/RuntimeContext';

interface PermissionText {
  title: string;
  message: string;
}

/** Returns a function that explains a denied permission and offers the app's system settings. */
export function useOfferAppSettings(): (text: PermissionText) => Promise<void> {
  const { t } = useTranslation();
  const { links } = useServices();
  const requestConfirmation = useConfirm();

  return async (text) => {
    const isConfirmed = await requestConfirmation({
      ...text,
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await links.openAppSettings();
  };
}
