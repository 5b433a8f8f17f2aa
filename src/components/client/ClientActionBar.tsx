import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { restoreRecord } from '../../database/recordWrites';
import type { Client } from '../../domain/records';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button } from '../ui/Button';
import { ActionBar } from '../ui/layout/ActionBar';

interface ClientActionBarProps {
  client: Client;
}

export function ClientActionBar({ client }: ClientActionBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const restoreClient = useAsyncAction(() => restoreRecord(database, 'clients', client.id));

  return (
    <ActionBar>
      {client.deleted ? (
        <Button icon="restore" label={t('clients.card.restore')} onPress={restoreClient.run} />
      ) : (
        <Button
          icon="plus"
          label={t('orderEditor.newTitle')}
          onPress={() => navigation.navigate('OrderEditor', { clientId: client.id })}
        />
      )}
    </ActionBar>
  );
}
