import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Row } from './Row';

interface SummaryRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** A label and its value on one line. A value that does not fit wraps under the label. */
export function SummaryRow({ label, value, isTotal = false }: SummaryRowProps): ReactElement {
  const variant = isTotal ? 'heading' : 'secondary';
  return (
    <Row accessible role="group" aria-label={`${label}: ${value}`} gap="md" wrap style={styles.row}>
      <AppText variant={variant} color={isTotal ? 'text' : 'textSecondary'}>
        {label}
      </AppText>
      <AppText variant={variant} align="right" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.xxs },
  value: { flexGrow: 1 },
});
