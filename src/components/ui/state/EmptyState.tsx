import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Tone, TONE_COLORS } from '../../../theme/colors';
import { radius, spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { AppText } from '../AppText';
import { type Action, Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { LinkButton } from '../LinkButton';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
  /** For a sheet, or a screen that has other content too. */
  isCompact?: boolean;
}

/** In a shorter window the full-size icon and title would push the actions out of view. */
const MIN_FULL_SIZE_HEIGHT = 720;

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  secondaryAction,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const { height, fontScale } = useWindowDimensions();
  const isFullSize = !isCompact && height / fontScale >= MIN_FULL_SIZE_HEIGHT;
  const diameter = isFullSize ? 120 : 72;

  return (
    <View style={[styles.container, !isCompact && styles.expanded]}>
      <View
        style={[
          styles.circle,
          { width: diameter, height: diameter, backgroundColor: colors[background] },
        ]}
      >
        <Icon name={icon} size={diameter / 2} color={foreground} />
      </View>
      <AppText
        role="heading"
        variant={isFullSize ? 'title' : 'heading'}
        align="center"
        style={styles.text}
      >
        {title}
      </AppText>
      {message ? (
        <AppText
          variant={isFullSize ? 'body' : 'secondary'}
          color="textSecondary"
          align="center"
          style={styles.text}
        >
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.button} />}
      {secondaryAction && <LinkButton {...secondaryAction} isCentered />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  expanded: { flexGrow: 1 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.full,
  },
  text: { width: '100%', maxWidth: 326 },
  button: { maxWidth: '100%', marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
