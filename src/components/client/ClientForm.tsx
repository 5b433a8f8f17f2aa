import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Client } from '../../domain/records';
import { useClientForm } from '../../hooks/client/useClientForm';
import type { DeviceContact } from '../../services/device/types';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FormScreen } from '../ui/form/FormScreen';
import { PhoneField } from '../ui/form/PhoneField';
import { TextField } from '../ui/form/TextField';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { KnownPhoneNotice } from './KnownPhoneNotice';
import { PickContactButton } from './PickContactButton';

interface ClientFormProps {
  /** Null creates a client. */
  client: Client | null;
  onSaved: (clientId: string) => void;
}

export function ClientForm({ client, onSaved }: ClientFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useClientForm(client, onSaved);

  function fillFromContact({ name, phones, address }: DeviceContact): void {
    void form.setValues((values) => ({
      ...values,
      name: name || values.name,
      phone: phones[0] ?? values.phone,
      altPhone: phones[1] ?? values.altPhone,
      address: address ?? values.address,
    }));
  }

  return (
    <FormScreen
      form={form}
      title={t(client ? 'clients.editor.editTitle' : 'clients.editor.newTitle')}
    >
      {client?.deleted && (
        <Notice tone="danger" icon="delete-outline" title={t('clients.card.deletedTitle')} />
      )}
      <Card>
        <Row justify="space-between" wrap>
          <AppText role="heading" variant="bodyStrong">
            {t('clients.editor.contacts')}
          </AppText>
          <PickContactButton onPick={fillFromContact} />
        </Row>
        <TextField
          name="name"
          label={t('labels.field.clientName')}
          icon="account-outline"
          autoCapitalize="words"
        />
        <PhoneField name="phone" label={t('labels.field.phone')} />
        {client === null && (
          <KnownPhoneNotice
            phoneText={form.values.phone}
            actionLabel={t('clients.editor.openClient')}
            onSelect={({ id }) => navigation.navigate('ClientCard', { clientId: id })}
          />
        )}
        <PhoneField name="altPhone" label={t('clients.editor.altPhone')} />
      </Card>
      <Card>
        <TextField name="address" label={t('labels.field.address')} icon="map-marker-outline" />
        <TextField
          name="notes"
          label={t('labels.field.notes')}
          placeholder={t('clients.editor.notesPlaceholder')}
          multiline
        />
      </Card>
    </FormScreen>
  );
}
