import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../../../theme/tokens';
import { Row } from '../Row';
import { BackButton } from './BackButton';
import { GradientSurface } from './GradientSurface';

interface GradientHeaderProps {
  hasBackButton?: boolean;
  /** Icon buttons opposite the back button. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export function GradientHeader({
  hasBackButton = false,
  trailing,
  children,
}: GradientHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <GradientSurface
      gradient="header"
      style={[styles.header, { paddingTop: insets.top + spacing.md }]}
    >
      {hasBackButton && (
        <Row justify="space-between" style={styles.navigationBar}>
          <BackButton color="onGradient" />
          <Row gap="xxs">{trailing}</Row>
        </Row>
      )}
      {children}
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: 14,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  navigationBar: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
});
