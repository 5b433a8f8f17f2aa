import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildCallUrl } from '../../domain/contactLinks';
import { formatPhoneNumber } from '../../domain/phone';
import type { Client } from '../../domain/records';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconText } from '../ui/IconText';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { isAddressInHeader } from './clientHeaderLayout';

interface ClientDetailsProps {
  client: Client;
}

export function ClientDetails({ client }: ClientDetailsProps): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { address, altPhone, notes } = client;
  return (
    <>
      {client.deleted && (
        <Notice tone="danger" icon="delete-outline" title={t('clients.card.deletedTitle')} />
      )}
      {address && !isAddressInHeader(address) ? (
        <Card>
          <IconText icon="map-marker-outline" text={address} />
        </Card>
      ) : null}
      {altPhone ? (
        <RowGroup>
          <ListRow
            title={formatPhoneNumber(altPhone)}
            subtitle={t('clients.editor.altPhone')}
            trailing={
              <IconButton
                variant="tonal"
                icon="phone"
                label={t('clients.card.callSecondPhone')}
                onPress={() => openUrl(buildCallUrl(altPhone))}
              />
            }
          />
        </RowGroup>
      ) : null}
      {notes ? (
        <Card>
          <IconText icon="note-text-outline" text={notes} />
        </Card>
      ) : null}
    </>
  );
}
