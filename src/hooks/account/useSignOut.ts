import { useRuntime } from '../../context/RuntimeContext';
import { signOut, type SignOutOptions } from '../../services/account/signOut';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';

export function useSignOut(options: SignOutOptions = { shouldRevokeDevice: false }): AsyncAction {
  const runtime = useRuntime();
  return useAsyncAction(() => signOut(runtime, options));
}
