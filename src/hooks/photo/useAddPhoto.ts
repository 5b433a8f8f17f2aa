import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import type { PhotoKind } from '../../domain/enumerations';
import type { PhotoSource } from '../../services/device/types';
import { saveRecordWithFile } from '../../services/file/recordFiles';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { useOfferAppSettings } from '../useOfferAppSettings';

export function useAddPhoto(orderId: string): AsyncAction<[PhotoKind, PhotoSource]> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const offerAppSettings = useOfferAppSettings();
  const { showToast } = useToast();

  return useAsyncAction(async (kind: PhotoKind, source: PhotoSource) => {
    const result = await runtime.services.photoPicker.pickPhoto(source);
    if (result.status === 'permission_denied') {
      await offerAppSettings({
        title: t('photos.permission.title'),
        message: t('photos.permission.message'),
      });
    }
    if (result.status !== 'picked') return;
    await saveRecordWithFile(runtime, 'photos', { orderId, kind }, result.value);
    showToast(t('photos.added'));
  });
}
