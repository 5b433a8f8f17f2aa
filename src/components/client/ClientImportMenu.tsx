import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../ui/overlay/ActionMenu';

interface ClientImportMenuProps {
  onClose: () => void;
}

export function ClientImportMenu({ onClose }: ClientImportMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionMenu
      title={t('clients.import.title')}
      actions={[
        {
          label: t('clients.import.fromContacts'),
          description: t('clients.import.fromContactsHint'),
          icon: 'contacts-outline',
          onPress: () => navigation.navigate('ContactImport'),
        },
        {
          label: t('clients.import.fromFile'),
          description: t('clients.import.fromFileHint'),
          icon: 'file-table-outline',
          onPress: () => navigation.navigate('Import', { kind: 'clients' }),
        },
      ]}
      onClose={onClose}
    />
  );
}
