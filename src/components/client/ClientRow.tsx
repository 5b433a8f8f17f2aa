import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClientSummary } from '../../database/repositories/clients';
import { formatPhoneNumber } from '../../domain/phone';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { memoByValue } from '../ui/memoByValue';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { ClientBadges } from './ClientBadges';

interface ClientRowProps {
  client: ClientSummary;
  onPress: (client: ClientSummary) => void;
}

export const ClientRow = memoByValue(function ClientRow({
  client,
  onPress,
}: ClientRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => onPress(client)} style={styles.row}>
      <Avatar name={client.name} />
      <View style={styles.body}>
        <AppText variant="bodyStrong">{client.name}</AppText>
        <Row justify="space-between" wrap style={styles.details}>
          <AppText variant="secondary" color="textSecondary">
            {formatPhoneNumber(client.phone)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('clients.orderCount', { count: client.orderCount })}
          </AppText>
        </Row>
        <ClientBadges client={client} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  body: { flex: 1 },
  details: { rowGap: 0 },
});
