import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';
import { useContentBottomInset } from './Screen';
import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps extends ScrollViewProps {
  onRefresh?: () => unknown;
}

/** The scrolling body of a `Screen`, with the standard padding and gap between sections. */
export function ScrollContent({ onRefresh, ...scrollProps }: ScrollContentProps): ReactElement {
  const paddingBottom = useContentBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
