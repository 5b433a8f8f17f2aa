import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useWarrantyLabel } from '../../hooks/warranty/useWarrantyLabel';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

export function WorkspaceSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const getWarrantyLabel = useWarrantyLabel();

  return (
    <>
      <SectionHeader title={t('settings.workspace.title')} />
      <RowGroup>
        <ListRow
          hasChevron
          icon="storefront-outline"
          title={t('settings.workspace.nameAndCurrency')}
          subtitle={`${workspace.name} · ${workspace.currency}`}
          onPress={() => navigation.navigate('WorkspaceSettings')}
        />
        <ListRow
          hasChevron
          icon="account-multiple-outline"
          title={t('settings.members.withInviteCode')}
          subtitle={t('settings.members.count', { count: workspace.members.length })}
          onPress={() => navigation.navigate('Members')}
        />
        <ListRow
          hasChevron
          icon="file-document-edit-outline"
          title={t('settings.header.title')}
          subtitle={t(
            workspace.certificateHeader ? 'settings.header.description' : 'settings.header.empty',
          )}
          onPress={() => navigation.navigate('CertificateHeader')}
        />
        <ListRow
          hasChevron
          icon="shield-check-outline"
          title={t('settings.workspace.defaultWarranty')}
          subtitle={getWarrantyLabel(workspace.defaultWarrantyMonths)}
          onPress={() => navigation.navigate('WorkspaceSettings')}
        />
        <ListRow
          hasChevron
          icon="tag-outline"
          title={t('priceList.title')}
          subtitle={t('settings.priceList.description')}
          onPress={() => navigation.navigate('PriceList')}
        />
      </RowGroup>
    </>
  );
}
