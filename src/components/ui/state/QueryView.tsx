import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** The part of an RTK Query hook's result that selects the state to show. */
export interface QueryState<Data> {
  data?: Data;
  isError: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data | null>;
  /** Shown when the query returns null. */
  notFound?: ReactNode;
  /** For a parent that has its own padding. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({
  query,
  notFound,
  isInline = false,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();

  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (query.data === undefined) return <Skeleton isInline={isInline} rowCount={isInline ? 2 : 4} />;
  if (query.data !== null) return children(query.data);
  return (
    notFound ?? (
      <EmptyState
        icon="delete-outline"
        tone="neutral"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      />
    )
  );
}
