import { useTranslation } from 'react-i18next';

import { RuleError } from '../domain/ruleError';

/** Returns a function that describes a caught error in the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => (error instanceof RuleError ? t(`rules.${error.code}`) : t('errors.unknown'));
}
