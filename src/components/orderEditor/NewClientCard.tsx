import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewClient } from '../../domain/forms/orderForm';
import type { KnownClient } from '../../domain/forms/orderFormEdits';
import { KnownPhoneNotice } from '../client/KnownPhoneNotice';
import { Card } from '../ui/Card';
import { PhoneField } from '../ui/form/PhoneField';
import { TextField } from '../ui/form/TextField';
import type { SetFieldValue } from './orderFormSetters';

interface NewClientCardProps {
  newClient: NewClient;
  setFieldValue: SetFieldValue;
  onPick: (client: KnownClient) => void;
}

export const NewClientCard = memo(function NewClientCard({
  newClient,
  setFieldValue,
  onPick,
}: NewClientCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card
      title={t('clients.editor.newTitle')}
      action={{
        label: t('orderEditor.client.findExisting'),
        onPress: () => setFieldValue('newClient', null),
      }}
    >
      <TextField
        name="newClient.name"
        label={t('labels.field.clientName')}
        icon="account-outline"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={newClient.name === ''}
      />
      <PhoneField
        name="newClient.phone"
        label={t('labels.field.phone')}
        autoFocus={newClient.name !== '' && newClient.phone === ''}
      />
      <KnownPhoneNotice
        phoneText={newClient.phone}
        actionLabel={t('orderEditor.client.useKnown')}
        onSelect={onPick}
      />
    </Card>
  );
});
