import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase, useServices } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import type { ColumnMapping } from '../../domain/import/columnMapping';
import type { ImportKind } from '../../domain/import/importedRecords';
import { assertFileSizeWithinLimit, ImportError } from '../../domain/import/importError';
import type { Table } from '../../domain/import/table';
import { readImportFile, type ImportFile } from '../../services/import/importFile';
import { describeImportError } from '../../services/import/importMessages';
import { previewImport, type ImportPreview } from '../../services/import/importPreview';
import { useWorkspace } from '../account/useWorkspace';
import { useAsyncAction } from '../useAsyncAction';

/** A chosen file and the way it is read, until the user confirms the import. */
export interface ImportDraft {
  kind: ImportKind;
  fileName: string;
  bytes: Uint8Array;
  file: ImportFile;
  preview: ImportPreview;
}

export type DraftChange = { encoding: string } | { table: Table } | { mapping: ColumnMapping };

interface ImportDraftState {
  draft: ImportDraft | null;
  /** Why the last chosen file was refused. */
  refusalMessage: string | null;
  isReading: boolean;
  chooseFile: (kind: ImportKind) => Promise<void>;
  changeDraft: (change: DraftChange) => Promise<void>;
  clearRefusal: () => void;
}

export function useImportDraft(): ImportDraftState {
  const { t } = useTranslation();
  const database = useDatabase();
  const { documentPicker } = useServices();
  const { country } = useWorkspace();
  const { showErrorToast } = useToast();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);

  async function showPreview(
    source: Omit<ImportDraft, 'preview'>,
    mapping?: ColumnMapping,
  ): Promise<void> {
    const preview = await previewImport(database, source.kind, source.file.table, {
      country,
      mapping,
    });
    setDraft({ ...source, preview });
  }

  async function chooseFile(kind: ImportKind): Promise<void> {
    const document = await documentPicker.pickDocument();
    if (document === null) return;
    setRefusalMessage(null);
    assertFileSizeWithinLimit(document.sizeBytes);
    const bytes = await document.readBytes();
    await showPreview({
      kind,
      fileName: document.fileName,
      bytes,
      file: readImportFile(kind, bytes),
    });
  }

  async function changeDraft(change: DraftChange): Promise<void> {
    if (draft === null) return;
    if ('mapping' in change) return showPreview(draft, change.mapping);
    const file =
      'table' in change
        ? { ...draft.file, table: change.table }
        : readImportFile(draft.kind, draft.bytes, change.encoding);
    await showPreview({ ...draft, file });
  }

  const reading = useAsyncAction(async (read: () => Promise<void>) => {
    try {
      await read();
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      // A preview that is already on screen stays there.
      const showMessage = draft === null ? setRefusalMessage : showErrorToast;
      showMessage(describeImportError(t, error));
    }
  });

  return {
    draft,
    refusalMessage,
    isReading: reading.isRunning,
    chooseFile: (kind) => reading.run(() => chooseFile(kind)),
    changeDraft: (change) => reading.run(() => changeDraft(change)),
    clearRefusal: () => setRefusalMessage(null),
  };
}
