import type { ReactElement, ReactNode } from 'react';

import { Screen } from '../layout/Screen';
import { QueryView, type QueryState } from './QueryView';

interface QueryScreenProps<Data> {
  query: QueryState<Data | null>;
  /** The header of the loading, failed and deleted states. */
  header: ReactNode;
  /** Returns a whole screen, with its own header. */
  children: (data: Data) => ReactElement;
}

/** Unlike `QueryView`, it keeps the data when a refetch fails, so an open form loses nothing. */
export function QueryScreen<Data>({
  query,
  header,
  children,
}: QueryScreenProps<Data>): ReactElement {
  if (query.data !== undefined && query.data !== null) return children(query.data);

  return (
    <Screen header={header}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
