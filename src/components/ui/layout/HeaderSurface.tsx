import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/tokens';

interface HeaderSurfaceProps {
  titleBar: ReactNode;
  children?: ReactNode;
}

export function HeaderSurface({ titleBar, children }: HeaderSurfaceProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.titleBar}>{titleBar}</View>
      {children ? <View style={styles.controls}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleBar: { minHeight: 64, justifyContent: 'center', paddingVertical: spacing.sm },
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
