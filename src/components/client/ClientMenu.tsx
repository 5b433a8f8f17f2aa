import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Client } from '../../domain/records';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import { ActionMenu } from '../ui/overlay/ActionMenu';

interface ClientMenuProps {
  client: Client;
  onAddAppliance: () => void;
  onClose: () => void;
}

export function ClientMenu({ client, onAddAppliance, onClose }: ClientMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteClient = useRecordDeletion('clients', {
    message: t('clients.card.deleted'),
    onDeleted: navigation.goBack,
  });

  return (
    <ActionMenu
      title={client.name}
      actions={[
        { label: t('clients.appliance.add'), icon: 'washing-machine', onPress: onAddAppliance },
        {
          label: t('clients.card.delete'),
          description: t('clients.card.deleteHint'),
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => deleteClient(client.id),
        },
      ]}
      onClose={onClose}
    />
  );
}
