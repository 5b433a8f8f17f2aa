import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

interface AmountWithPillProps {
  amountMinor: number;
  pill: ReactElement;
}

/** An amount above a pill, for the end of a `ListRow`. */
export function AmountWithPill({ amountMinor, pill }: AmountWithPillProps): ReactElement {
  const { formatMoney } = useFormat();
  return (
    <View style={styles.column}>
      <AppText variant="bodyStrong">{formatMoney(amountMinor)}</AppText>
      {pill}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', gap: spacing.xxs, marginLeft: 'auto' },
});
