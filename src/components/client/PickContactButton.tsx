import { uniqBy } from 'es-toolkit/array/uniqBy';
import { without } from 'es-toolkit/array/without';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChoose } from '../../context/DialogContext';
import { useServices } from '../../context/RuntimeContext';
import { normalizePhoneNumber } from '../../domain/phone';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOfferAppSettings } from '../../hooks/useOfferAppSettings';
import type { DeviceContact } from '../../services/device/types';
import { LinkButton } from '../ui/LinkButton';

interface PickContactButtonProps {
  /** The number that the user chose is the first of `contact.phones`. */
  onPick: (contact: DeviceContact) => void;
}

export function PickContactButton({ onPick }: PickContactButtonProps): ReactElement {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const { country } = useWorkspace();
  const requestChoice = useChoose();
  const offerAppSettings = useOfferAppSettings();

  async function choosePhone(contact: DeviceContact): Promise<void> {
    // Messengers add their own copy of a number to the contact.
    const phones = uniqBy(contact.phones, (phone) => normalizePhoneNumber(phone, country) ?? phone);
    if (phones.length <= 1) return onPick({ ...contact, phones });

    const chosenPhone = await requestChoice({
      title: t('clients.contacts.choosePhone'),
      message: contact.name,
      choices: phones.map((phone) => ({ label: phone, value: phone, variant: 'tonal' })),
    });
    if (chosenPhone !== null)
      onPick({ ...contact, phones: [chosenPhone, ...without(phones, chosenPhone)] });
  }

  const pickContact = useAsyncAction(async () => {
    const result = await contacts.pickContact();
    if (result.status === 'picked') await choosePhone(result.value);
    if (result.status === 'permission_denied') {
      await offerAppSettings({
        title: t('clients.contacts.denied'),
        message: t('clients.contacts.deniedHint'),
      });
    }
  });

  return (
    <LinkButton
      icon="contacts-outline"
      label={t('clients.contacts.pick')}
      onPress={pickContact.run}
    />
  );
}
