import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';

interface StatTileProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** The colour of the matching chart series. */
  legendColor?: ColorName;
  onPress?: () => void;
}

/** In a wrapping `Row`, tiles form two columns; one with a long value takes a whole line. */
export function StatTile({
  label,
  value,
  valueColor,
  legendColor,
  onPress,
}: StatTileProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Row gap="xs">
        {legendColor && <Icon name="circle" size={10} color={legendColor} />}
        <AppText variant="secondary" color="textSecondary">
          {label}
        </AppText>
      </Row>
      <AppText variant="heading" color={valueColor}>
        {value}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    // Half of the narrowest row minus its gap, which leaves no room for unequal growth.
    minWidth: '47.8%',
    maxWidth: '100%',
    gap: spacing.xxs,
    paddingVertical: spacing.md,
  },
});
