import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OrderDetails } from '../../database/repositories/orderDetails';
import { formatPhoneNumber } from '../../domain/phone';
import { spacing } from '../../theme/tokens';
import { ContactActions } from '../client/ContactActions';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { ListRow } from '../ui/ListRow';

interface ClientSectionProps {
  details: OrderDetails;
}

const CLIENT_NOTES_LINE_COUNT = 3;

export function ClientSection({ details: { order, client } }: ClientSectionProps): ReactElement {
  const navigation = useNavigation();
  const address = order.address || client.address;
  const phones = compact([client.phone, client.altPhone]).map(formatPhoneNumber);

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <ListRow
          hasChevron
          leading={<Avatar name={client.name} />}
          title={client.name}
          subtitle={phones.join('\n')}
          onPress={() => navigation.navigate('ClientCard', { clientId: client.id })}
        />
      </View>
      {address ? <IconText icon="map-marker-outline" text={address} /> : null}
      {client.notes !== null && (
        <IconText
          icon="information-outline"
          text={client.notes}
          numberOfLines={CLIENT_NOTES_LINE_COUNT}
        />
      )}
      <View style={styles.actions}>
        <ContactActions client={client} address={address} orderId={order.id} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: { marginVertical: -spacing.md },
  actions: { paddingTop: spacing.xs },
});
