import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';
import { AppText } from '../AppText';
import type { Action } from '../Button';
import { LinkButton } from '../LinkButton';
import { Row } from '../Row';
import { HeaderSurface } from './HeaderSurface';

interface TabHeaderProps {
  title: string;
  action?: Action;
  /** Controls under the title: a search field, chips or a segmented control. */
  children?: ReactNode;
}

export function TabHeader({ title, action, children }: TabHeaderProps): ReactElement {
  const titleBar = (
    <Row justify="space-between" wrap style={styles.titleBar}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {action && <LinkButton {...action} />}
    </Row>
  );
  return <HeaderSurface titleBar={titleBar}>{children}</HeaderSurface>;
}

const styles = StyleSheet.create({
  titleBar: { paddingHorizontal: spacing.lg },
});
