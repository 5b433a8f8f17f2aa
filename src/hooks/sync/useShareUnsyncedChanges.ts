import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { listChangeDetails, type ChangeDetails } from '../../database/repositories/changeDetails';
import { getQueueSummary } from '../../database/repositories/pendingChanges';
import { joinText } from '../../domain/text';
import { describeChange } from '../../i18n/changeFormatter';
import { useWorkspace } from '../account/useWorkspace';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useFormat } from '../useFormat';
import { useShare } from '../useShare';

// Android passes shared text through a buffer of 1 MB.
const MAX_SHARED_CHANGE_COUNT = 500;

export function useShareUnsyncedChanges(): AsyncAction {
  const { t } = useTranslation();
  const database = useDatabase();
  const { shareText } = useShare();
  const format = useFormat();
  const { name } = useWorkspace();

  function formatChange(change: ChangeDetails): string {
    const { action, title, fieldLines } = describeChange(change, t, format);
    return [`${t(`sync.actions.${action}`)}: ${title}`, ...fieldLines].join('\n');
  }

  return useAsyncAction(async () => {
    const changes = await listChangeDetails(database, {
      limit: MAX_SHARED_CHANGE_COUNT,
      offset: 0,
    });
    const omittedCount = (await getQueueSummary(database)).unsyncedCount - changes.length;
    const paragraphs = [
      t('sync.report.title', { name }),
      ...changes.map(formatChange),
      omittedCount > 0 ? t('sync.report.more', { count: omittedCount }) : null,
    ];
    shareText(joinText(paragraphs, '\n\n'));
  });
}
