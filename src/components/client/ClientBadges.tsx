import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ClientSummary } from '../../database/repositories/clients';
import { spacing } from '../../theme/tokens';
import { Row } from '../ui/Row';
import { DebtBadge } from './DebtBadge';
import { WarrantyBadge } from './WarrantyBadge';

interface ClientBadgesProps {
  client: ClientSummary;
}

export function ClientBadges({ client }: ClientBadgesProps): ReactElement | null {
  if (client.warrantyUntil === null && client.owedMinor === 0) return null;
  return (
    <Row gap="xs" wrap style={styles.badges}>
      {client.warrantyUntil !== null && <WarrantyBadge />}
      {client.owedMinor > 0 && <DebtBadge owedMinor={client.owedMinor} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: spacing.xs },
});
