import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import type { Photo } from '../../domain/records';
import type { Runtime } from '../../runtime';
import { getFilePath, readRecordFile } from '../../services/file/recordFiles';
import { useIsOnline } from '../sync/useIsOnline';

interface PhotoFile {
  /** Null while the file loads, and after a failure. */
  uri: string | null;
  hasFailed: boolean;
  retry: () => void;
}

async function loadPhotoUri(
  runtime: Runtime,
  photo: Pick<Photo, 'id' | 'fileKey'>,
): Promise<string> {
  const { files } = runtime.services;
  const path = getFilePath(photo.fileKey);
  if (!(await files.hasFile(path))) await readRecordFile(runtime, 'photos', photo);
  return files.getFileUri(path);
}

/** Downloads the photo if this device lacks it. The calling component must be keyed by `id`. */
export function usePhotoFile({ id, fileKey }: Photo): PhotoFile {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const [uri, setUri] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  // The last three dependencies are the occasions to repeat a failed download.
  useEffect(() => {
    if (uri !== null) return;
    loadPhotoUri(runtime, { id, fileKey }).then(setUri, () => setHasFailed(true));
  }, [runtime, id, fileKey, uri, isOnline, isFocused, retryCount]);

  function retryLoad(): void {
    setHasFailed(false);
    setRetryCount(retryCount + 1);
  }

  return { uri, hasFailed: hasFailed && uri === null, retry: retryLoad };
}
