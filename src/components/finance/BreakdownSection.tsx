import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';

interface BreakdownRow {
  icon: IconName;
  label: string;
  amountMinor: number;
}

interface BreakdownSectionProps {
  title: string;
  rows: BreakdownRow[];
  color?: ColorName;
}

/** Shows each row's share of their sum. Renders nothing without rows. */
export function BreakdownSection({
  title,
  rows,
  color,
}: BreakdownSectionProps): ReactElement | null {
  const { formatMoney } = useFormat();
  if (rows.length === 0) return null;

  const positiveSumMinor = sumBy(rows, (row) => Math.max(0, row.amountMinor));
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        {rows.map(({ icon, label, amountMinor }, index) => (
          <Row key={index} gap="md">
            <Icon name={icon} size={22} color="textSecondary" />
            <View style={styles.body}>
              <Row justify="space-between" wrap>
                <AppText variant="secondary">{label}</AppText>
                <AppText variant="secondaryStrong">{formatMoney(amountMinor)}</AppText>
              </Row>
              <ProgressBar
                label={label}
                fraction={amountMinor > 0 ? amountMinor / positiveSumMinor : 0}
                color={color}
              />
            </View>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.xs },
});
