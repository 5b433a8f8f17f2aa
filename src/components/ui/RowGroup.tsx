import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupProps {
  /** Omits the card, for rows that are already in a card or a sheet. */
  isPlain?: boolean;
  children: ReactNode;
}

export function RowGroup({ isPlain = false, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
  return isPlain ? <View>{rows}</View> : <Card style={styles.card}>{rows}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xxs },
});
