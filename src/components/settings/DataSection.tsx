import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('settings.data.title')} />
      <RowGroup>
        <ListRow
          hasChevron
          icon="tray-arrow-down"
          title={t('dataTransfer.import.title')}
          subtitle={t('settings.data.importDescription')}
          onPress={() => navigation.navigate('Import', { kind: 'parts' })}
        />
        <ListRow
          hasChevron
          icon="tray-arrow-up"
          title={t('dataTransfer.export.title')}
          subtitle={t('settings.data.exportDescription')}
          onPress={() => navigation.navigate('Export')}
        />
      </RowGroup>
    </>
  );
}
