import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/DialogContext';
import { useRuntime } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import type { PendingChange } from '../../database/schema/device';
import { discardChange } from '../../services/sync/rejectedChanges';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';

function getDiscardEffect({
  op,
  payload,
  rejectionCode,
}: PendingChange): 'upload' | 'creation' | 'edit' {
  if (op === 'upload') return 'upload';
  return 'createdAt' in payload || rejectionCode === 'record_not_found' ? 'creation' : 'edit';
}

export function useDiscardChange(): AsyncAction<[PendingChange]> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestConfirmation = useConfirm();
  const { showToast } = useToast();

  return useAsyncAction(async (change: PendingChange) => {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discard.title'),
      message: t(`sync.discard.${getDiscardEffect(change)}`),
      confirmLabel: t('sync.discard.confirm'),
      cancelLabel: t('common.back'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardChange(runtime, change);
    showToast(t('sync.discard.done'));
  });
}
