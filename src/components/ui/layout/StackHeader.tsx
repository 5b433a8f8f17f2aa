import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/tokens';
import { AppText } from '../AppText';
import type { Action } from '../Button';
import { LinkButton } from '../LinkButton';
import { memoByValue } from '../memoByValue';
import { Row } from '../Row';
import { BackButton } from './BackButton';
import { HeaderSurface } from './HeaderSurface';

export interface StackHeaderProps {
  title: string;
  subtitle?: string;
  backKind?: 'back' | 'close' | 'none';
  onBack?: () => void;
  /** A pill beside the title. */
  badge?: ReactNode;
  action?: Action;
  /** Icon buttons at the end of the bar. */
  trailing?: ReactNode;
  /** Controls under the title. */
  children?: ReactNode;
}

export const StackHeader = memoByValue(function StackHeader({
  title,
  subtitle,
  backKind = 'back',
  onBack,
  badge,
  action,
  trailing,
  children,
}: StackHeaderProps): ReactElement {
  const titleBar = (
    <Row
      gap="xs"
      style={[
        styles.titleBar,
        backKind === 'none' && styles.withoutBack,
        !trailing && styles.withoutTrailing,
      ]}
    >
      {backKind !== 'none' && <BackButton kind={backKind} onPress={onBack} />}
      <Row gap="xs" justify="space-between" wrap style={styles.body}>
        <View style={styles.titles}>
          <Row wrap style={styles.titleLine}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {badge}
          </Row>
          {subtitle ? (
            <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {action && <LinkButton {...action} />}
      </Row>
      {trailing}
    </Row>
  );
  return <HeaderSurface titleBar={titleBar}>{children}</HeaderSurface>;
});

const styles = StyleSheet.create({
  titleBar: { paddingLeft: spacing.xs, paddingRight: spacing.xs },
  withoutBack: { paddingLeft: spacing.lg },
  withoutTrailing: { paddingRight: spacing.lg },
  body: { flex: 1 },
  titles: { flexGrow: 1, flexShrink: 1 },
  titleLine: { rowGap: 0 },
});
