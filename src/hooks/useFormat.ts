import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '../i18n/formatter';
import { useWorkspace } from './account/useWorkspace';
import { useLanguage } from './useLanguage';

/** Formats values in the app's language and the workspace's currency. */
export function useFormat(): Formatter {
  const { t } = useTranslation();
  const language = useLanguage();
  const { currency } = useWorkspace();
  return useMemo(() => createFormatter({ t, language, currency }), [t, language, currency]);
}
