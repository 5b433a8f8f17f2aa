import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../ui/ListRow';
import { ActionMenu } from '../ui/overlay/ActionMenu';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

const IMPORT_CHOICES = [
  { kind: 'clients', icon: 'account-multiple-outline' },
  { kind: 'parts', icon: 'package-variant-closed' },
  { kind: 'priceList', icon: 'tag-outline' },
] as const;

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isImportMenuOpen, setIsImportMenuOpen] = useState(false);
  const importActions = IMPORT_CHOICES.map(({ kind, icon }) => ({
    icon,
    label: t(`settings.data.importKind.${kind}`),
    onPress: () => navigation.navigate('Import', { kind }),
  }));

  return (
    <>
      <SectionHeader title={t('settings.data.title')} />
      <RowGroup>
        <ListRow
          hasChevron
          icon="tray-arrow-down"
          title={t('settings.data.import')}
          subtitle={t('settings.data.importDescription')}
          onPress={() => setIsImportMenuOpen(true)}
        />
        <ListRow
          hasChevron
          icon="tray-arrow-up"
          title={t('settings.data.export')}
          subtitle={t('settings.data.exportDescription')}
          onPress={() => navigation.navigate('Export')}
        />
      </RowGroup>
      {isImportMenuOpen && (
        <ActionMenu
          title={t('settings.data.import')}
          subtitle={t('settings.data.importDescription')}
          actions={importActions}
          onClose={() => setIsImportMenuOpen(false)}
        />
      )}
    </>
  );
}
