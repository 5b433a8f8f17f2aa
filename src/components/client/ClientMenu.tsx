import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { deleteRecord, restoreRecord } from '../../database/recordWrites';
import type { Client } from '../../domain/records';
import { useUndoableRemoval } from '../../hooks/useUndoableRemoval';
import { ActionMenu } from '../ui/overlay/ActionMenu';

interface ClientMenuProps {
  client: Client;
  onAddAppliance: () => void;
  onClose: () => void;
}

export function ClientMenu({ client, onAddAppliance, onClose }: ClientMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const removeWithUndo = useUndoableRemoval();

  function deleteClient(): Promise<void> {
    return removeWithUndo({
      message: t('clients.card.deleted'),
      remove: () => deleteRecord(database, 'clients', client.id),
      restore: () => restoreRecord(database, 'clients', client.id),
      onRemoved: () => navigation.goBack(),
    });
  }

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
          onPress: deleteClient,
        },
      ]}
      onClose={onClose}
    />
  );
}
