import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CertificateVersion } from '../../database/repositories/certificates';
import type { OrderDetails } from '../../database/repositories/orderDetails';
import { joinText } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { useLanguage } from '../../hooks/useLanguage';
import { createNumberFormatter } from '../../i18n/numberFormatter';
import { useCertificateVersionsQuery } from '../../store/queries/certificateQueries';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { QueryView } from '../ui/state/QueryView';

interface OrderCertificatesSectionProps {
  details: OrderDetails;
}

interface VersionRowProps {
  version: CertificateVersion;
}

export function OrderCertificatesSection({
  details: { order },
}: OrderCertificatesSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCertificateVersionsQuery(order.id);

  if (order.deleted && query.data?.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('certificate.history.title')} />
      <QueryView query={query} isInline>
        {(versions) => (
          <RowGroup>
            {versions.map((version) => (
              <VersionRow key={version.id} version={version} />
            ))}
            {!order.deleted && (
              <ListRow
                icon="file-document-plus-outline"
                title={t('certificate.history.generate')}
                titleColor="primary"
                onPress={() => navigation.navigate('Certificate', { orderId: order.id })}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}

function VersionRow({ version }: VersionRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  // A saved certificate keeps its currency when the workspace changes to another.
  const { formatMoney } = createNumberFormatter(useLanguage(), version.currency);
  const { id, orderId, signed } = version;

  return (
    <ListRow
      leading={
        signed ? (
          <IconTile icon="file-sign" tone="success" />
        ) : (
          <IconTile icon="file-document-outline" />
        )
      }
      title={t('certificate.history.version', { version: version.versionNumber })}
      subtitle={joinText(
        [formatDateTime(version.createdAt), signed && t('certificate.history.signed')],
        ' · ',
      )}
      value={formatMoney(version.totalMinor)}
      onPress={() => navigation.navigate('Certificate', { orderId, certificateId: id })}
    />
  );
}
