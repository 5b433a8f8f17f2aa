import { useTranslation } from 'react-i18next';

import type { Language } from '../domain/enumerations';
import { resolveLanguage } from '../i18n/i18n';

export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
}
