import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhoneNumber } from '../../domain/phone';
import type { Client } from '../../domain/records';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

interface ClientDetailsProps {
  client: Client;
}

export function ClientDetails({ client: { altPhone, notes } }: ClientDetailsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {altPhone ? (
        <RowGroup>
          <ListRow title={formatPhoneNumber(altPhone)} subtitle={t('clients.editor.altPhone')} />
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
