import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../context/RuntimeContext';
import { readToken } from '../../services/account/credentials';
import { signIn } from '../../services/account/session';
import { hasErrorCode } from '../../services/api/apiError';
import { refreshIsOnline } from '../../services/sync/syncStatus';
import { useIsOnline } from '../sync/useIsOnline';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useErrorMessage } from '../useErrorMessage';

interface SignInAction extends AsyncAction {
  errorMessage: string | null;
}

export function useSignIn(): SignInAction {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const action = useAsyncAction(async () => {
    setErrorMessage(null);
    try {
      if (await refreshIsOnline(runtime)) await signIn(runtime);
    } catch (error) {
      const isUnreachable = hasErrorCode(error, 'network_error', 'timeout');
      setErrorMessage(isUnreachable ? t('account.signIn.offline') : getErrorMessage(error));
    }
  });

  // On iOS the token outlives a reinstall, unlike the database.
  const resumeSession = useEffectEvent(async () => {
    if (await readToken(runtime.services)) await action.run();
  });
  useEffect(() => {
    if (isOnline) void resumeSession();
  }, [isOnline]);

  return { ...action, errorMessage: isOnline ? errorMessage : t('account.signIn.offline') };
}
