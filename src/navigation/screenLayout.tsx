import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { QueryCacheProvider } from '../context/QueryCacheProvider';

function ScreenQueryCache({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  return <QueryCacheProvider isPaused={!isFocused}>{children}</QueryCacheProvider>;
}

/**
 * The `screenLayout` of every navigator. Other tabs and the screens below the top one stay mounted;
 * with their caches paused, a commit repeats only the queries of the visible screen.
 */
export function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenQueryCache>{children}</ScreenQueryCache>;
}
