import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { RuntimeContext } from '../context/RuntimeContext';
import { RuleError } from '../domain/ruleError';
import { translateErrorCode } from '../i18n/errorFormatter';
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
    if (error instanceof ApiError) return translateErrorCode(t, error.code);
    logger?.logError('An action failed unexpectedly', error);
    return t('errors.unknown');
  };
}
