import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewClient, OrderFormValues } from '../../domain/forms/orderForm';
import { usePickClient } from '../../hooks/orderEditor/usePickClient';
import { KnownPhoneNotice } from '../client/KnownPhoneNotice';
import { Card } from '../ui/Card';
import { PhoneField } from '../ui/form/PhoneField';
import { TextField } from '../ui/form/TextField';

interface NewClientCardProps {
  newClient: NewClient;
}

export function NewClientCard({ newClient }: NewClientCardProps): ReactElement {
  const { t } = useTranslation();
  const { setFieldValue } = useFormikContext<OrderFormValues>();
  const pickClient = usePickClient();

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
        onSelect={pickClient}
      />
    </Card>
  );
}
