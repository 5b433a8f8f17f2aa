import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../context/RuntimeContext';
import { toCalendarDate } from '../../domain/dates';
import type { Photo } from '../../domain/records';
import { FILE_FORMATS, readRecordFile } from '../../services/file/recordFiles';
import { useAsyncAction } from '../useAsyncAction';
import { useRecordDeletion } from '../useRecordDeletion';
import { useShare } from '../useShare';

interface PhotoActions {
  sharePhoto: () => Promise<void>;
  deletePhoto: () => Promise<void>;
}

export function usePhotoActions(photo: Photo, onDeleted: () => void): PhotoActions {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { shareFile } = useShare();
  const deletePhoto = useRecordDeletion('photos', { message: t('photos.deleted'), onDeleted });

  const sharePhoto = useAsyncAction(async () => {
    const { extension, mimeType } = FILE_FORMATS.photos;
    const fileName = `${t(`photos.kind.${photo.kind}`)} ${toCalendarDate(photo.createdAt)}.${extension}`;
    const bytes = await readRecordFile(runtime, 'photos', photo);
    shareFile({ fileName, mimeType, bytes });
  });

  return { sharePhoto: sharePhoto.run, deletePhoto: () => deletePhoto(photo.id) };
}
