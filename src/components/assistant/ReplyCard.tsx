import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';

/** The assistant's side of the chat. */
export function ReplyCard({ children }: PropsWithChildren): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { marginRight: spacing.xxl, borderBottomLeftRadius: radius.small },
});
