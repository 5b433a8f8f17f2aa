import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NoResults(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact
      icon="magnify"
      tone="neutral"
      title={t('common.noResults.title')}
      message={t('common.noResults.message')}
    />
  );
}
