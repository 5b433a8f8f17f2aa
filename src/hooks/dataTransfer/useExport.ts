import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { createExportFile, type ExportScope } from '../../services/export/exportFile';
import { useWorkspace } from '../account/useWorkspace';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useShare } from '../useShare';

/** Creates the workbook and opens the share sheet with it. */
export function useExport(): AsyncAction<[scope: ExportScope]> {
  const { t } = useTranslation();
  const database = useDatabase();
  const { members } = useWorkspace();
  const { shareFile } = useShare();

  function getMemberName(userId: string): string {
    return (
      members.find((member) => member.userId === userId)?.displayName ?? t('labels.formerMember')
    );
  }

  return useAsyncAction(async (scope: ExportScope) => {
    shareFile(await createExportFile(database, scope, { t, getMemberName }));
  });
}
