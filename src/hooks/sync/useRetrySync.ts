import { useRuntime } from '../../context/RuntimeContext';
import { retryChanges } from '../../services/sync/rejectedChanges';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';

export function useRetrySync(): AsyncAction {
  const runtime = useRuntime();
  return useAsyncAction(() => retryChanges(runtime));
}
