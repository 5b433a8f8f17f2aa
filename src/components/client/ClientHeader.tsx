import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClientSummary } from '../../database/repositories/clients';
import { formatPhoneNumber } from '../../domain/phone';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { GradientHeader } from '../ui/layout/GradientHeader';
import { Row } from '../ui/Row';
import { ClientBadges } from './ClientBadges';
import { getNameVariant, isAddressInHeader } from './clientHeaderLayout';
import { ContactActions } from './ContactActions';

interface ClientHeaderProps {
  client: ClientSummary;
  onEdit: () => void;
  onOpenMenu: () => void;
}

export function ClientHeader({ client, onEdit, onOpenMenu }: ClientHeaderProps): ReactElement {
  const { t } = useTranslation();
  const buttons = (
    <>
      <IconButton
        icon="pencil-outline"
        color="onGradient"
        label={t('clients.editor.editTitle')}
        onPress={onEdit}
      />
      <IconButton
        icon="dots-vertical"
        color="onGradient"
        label={t('common.more')}
        onPress={onOpenMenu}
      />
    </>
  );

  return (
    <GradientHeader hasBackButton trailing={!client.deleted && buttons}>
      <Row gap="md">
        <Avatar name={client.name} isOnGradient />
        <View style={styles.texts}>
          <AppText role="heading" variant={getNameVariant(client.name)} color="onGradient">
            {client.name}
          </AppText>
          <AppText selectable variant="secondary" color="onGradient">
            {formatPhoneNumber(client.phone)}
          </AppText>
          {client.address && isAddressInHeader(client.address) ? (
            <AppText variant="secondary" color="onGradient" selectable>
              {client.address}
            </AppText>
          ) : null}
          <ClientBadges client={client} />
        </View>
      </Row>
      <ContactActions client={client} address={client.address} variant="onGradient" />
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
