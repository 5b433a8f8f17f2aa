import { memoize } from 'es-toolkit/function/memoize';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '../i18n/formatter';
import { resolveLanguage } from '../i18n/i18n';
import { useWorkspace } from './account/useWorkspace';

// `t` is left out of the key because it depends only on `language`.
const getFormatter = memoize(createFormatter, {
  getCacheKey: ({ language, currency }) => `${language} ${currency}`,
});

/** Formats values in the app's language and the workspace's currency. */
export function useFormat(): Formatter {
  const { t, i18n } = useTranslation();
  const { currency } = useWorkspace();
  return getFormatter({ t, language: resolveLanguage(i18n.language), currency });
}
