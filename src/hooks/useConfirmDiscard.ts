import { useTranslation } from 'react-i18next';

import { useConfirm } from '../context/DialogContext';

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}
