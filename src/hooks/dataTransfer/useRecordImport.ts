import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { importRecords } from '../../database/repositories/importedRecords';
import type { ImportedRecord, ImportKind } from '../../domain/import/importedRecords';
import { useAsyncAction } from '../useAsyncAction';

interface RecordImport {
  /** Saves the records, reports their count and closes the screen. */
  run: (kind: ImportKind, records: ImportedRecord[]) => Promise<void>;
  /** From 0 to 1; null while no import is running. */
  progress: number | null;
}

export function useRecordImport(): RecordImport {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const { showToast } = useToast();
  const [progress, setProgress] = useState(0);

  const { run, isRunning } = useAsyncAction(async (kind: ImportKind, records: ImportedRecord[]) => {
    setProgress(0);
    const count = await importRecords(database, kind, records, setProgress);
    showToast(t(`dataTransfer.import.done.${kind}`, { count }));
    // The user may have left the screen during a long import.
    if (navigation.isFocused()) navigation.goBack();
  });

  return { run, progress: isRunning ? progress : null };
}
