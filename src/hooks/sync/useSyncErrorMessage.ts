import { useTranslation } from 'react-i18next';

import { translateErrorCode } from '../../i18n/errorFormatter';
import { useAppSelector } from '../useAppSelector';

/** Returns why the latest sync failed, or null. */
export function useSyncErrorMessage(): string | null {
  const { t } = useTranslation();
  const errorCode = useAppSelector((state) => state.sync.errorCode);
  const isUnrecognized = useAppSelector((state) => state.account.access === 'unrecognized');
  if (isUnrecognized) return t('errors.unauthorized');
  return errorCode === null ? null : translateErrorCode(t, errorCode);
}
