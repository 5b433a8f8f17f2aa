import type { Workspace } from '../../services/api/types';
import { useAppSelector } from '../useAppSelector';

export function useWorkspace(): Workspace {
  const workspace = useAppSelector((state) => state.account.workspace);
  if (workspace === null) throw new Error('useWorkspace requires an account with a workspace');
  return workspace;
}
