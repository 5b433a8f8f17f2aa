import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { createExportFile, type ExportScope } from '../../services/export/exportFile';
import { useMemberName } from '../member/useMemberName';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useShare } from '../useShare';

/** Creates the workbook and opens the share sheet with it. */
export function useExport(): AsyncAction<[scope: ExportScope]> {
  const { t } = useTranslation();
  const database = useDatabase();
  const getMemberName = useMemberName();
  const { shareFile } = useShare();

  return useAsyncAction(async (scope: ExportScope) => {
    shareFile(await createExportFile(database, scope, { t, getMemberName }));
  });
}
