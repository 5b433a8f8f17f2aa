import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import type { Action } from './Button';
import { SectionHeader } from './SectionHeader';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  detail?: string;
  action?: Action;
  /** Makes the whole card one control, so it must contain no other. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  title,
  detail,
  action,
  onPress,
  'aria-label': accessibleName,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {title ? (
        <SectionHeader variant="bodyStrong" title={title} detail={detail} action={action} />
      ) : null}
      {children}
    </>
  );

  if (!onPress) return <View style={[styles.card, style]}>{content}</View>;
  return (
    <Touchable aria-label={accessibleName} onPress={onPress} style={[styles.card, style]}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
