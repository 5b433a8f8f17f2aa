import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../context/RuntimeContext';
import { deleteRecord, restoreRecord } from '../../database/recordWrites';
import { toCalendarDate } from '../../domain/dates';
import type { Photo } from '../../domain/records';
import { FILE_FORMATS, readRecordFile } from '../../services/file/recordFiles';
import { useAsyncAction } from '../useAsyncAction';
import { useShare } from '../useShare';
import { useUndoableRemoval } from '../useUndoableRemoval';

interface PhotoActions {
  sharePhoto: () => Promise<void>;
  deletePhoto: () => Promise<void>;
}

export function usePhotoActions(photo: Photo, onDeleted: () => void): PhotoActions {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { shareFile } = useShare();
  const removeWithUndo = useUndoableRemoval();

  const sharePhoto = useAsyncAction(async () => {
    const { extension, mimeType } = FILE_FORMATS.photos;
    const fileName = `${t(`photos.kind.${photo.kind}`)} ${toCalendarDate(photo.createdAt)}.${extension}`;
    const bytes = await readRecordFile(runtime, 'photos', photo);
    shareFile({ fileName, mimeType, bytes });
  });

  function deletePhoto(): Promise<void> {
    return removeWithUndo({
      remove: () => deleteRecord(runtime.database, 'photos', photo.id),
      restore: () => restoreRecord(runtime.database, 'photos', photo.id),
      message: t('photos.deleted'),
      onRemoved: onDeleted,
    });
  }

  return { sharePhoto: sharePhoto.run, deletePhoto };
}
