import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useAppSelector } from '../hooks/useAppSelector';
import { createI18n } from '../i18n/i18n';
import { useServices } from './RuntimeContext';

/** Follows the system language unless Settings overrides it. */
export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const { deviceInfo } = useServices();
  const preference = useAppSelector((state) => state.preferences.language);
  const languageCode = preference === 'system' ? deviceInfo.getLanguageCode() : preference;
  const i18n = useMemo(() => createI18n(languageCode), [languageCode]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
