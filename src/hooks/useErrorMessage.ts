import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { RuntimeContext } from '../context/RuntimeContext';
import { RuleError } from '../domain/ruleError';
import { ApiError } from '../services/api/apiError';

/**
 * Returns a function that describes a caught error in the user's words. An unexpected error gets a
 * general message, so its details are logged.
 */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const logger = useContext(RuntimeContext)?.services.logger;

  return (error) => {
    if (error instanceof RuleError) return t(`rules.${error.code}`);
    // A newer server may send a code that this version of the app lacks.
    if (error instanceof ApiError) return t([`errors.${error.code}`, 'errors.unknown']);
    logger?.logError('An action failed unexpectedly', error);
    return t('errors.unknown');
  };
}
