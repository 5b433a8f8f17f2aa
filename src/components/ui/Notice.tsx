import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONE_COLORS } from '../../theme/colors';
import { radius, size, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { LinkButton } from './LinkButton';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
  trailing?: ReactNode;
  /** Makes the whole notice one control with a chevron. Excludes `action`. */
  onPress?: () => void;
}

export function Notice({
  tone = 'primary',
  icon,
  title,
  message,
  action,
  trailing,
  onPress,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const style = [styles.notice, { backgroundColor: colors[background] }];
  const content = (
    <>
      <View style={styles.main}>
        {icon && <Icon allowFontScaling name={icon} size={20} color={foreground} />}
        <View style={styles.body}>
          <View style={styles.texts}>
            {title ? (
              <AppText variant="secondaryStrong" color={foreground}>
                {title}
              </AppText>
            ) : null}
            {message ? (
              <AppText variant="secondary" color={foreground}>
                {message}
              </AppText>
            ) : null}
          </View>
          {action && <LinkButton {...action} color={foreground} />}
        </View>
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View role={tone === 'danger' ? 'alert' : undefined} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-right" size={20} color={foreground} />
    </Touchable>
  );
}

/** An action that would leave the text less than this width wraps under it. */
const MIN_TEXT_WIDTH = 176;

const styles = StyleSheet.create({
  notice: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  // Keeps the icon beside the first line of a long text.
  main: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
});
