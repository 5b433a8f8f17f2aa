import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CertificatePreview } from '../../components/certificate/CertificatePreview';
import { NoItemsState } from '../../components/certificate/NoItemsState';
import { Screen } from '../../components/ui/layout/Screen';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { QueryView } from '../../components/ui/state/QueryView';
import type { StackScreenProps } from '../../navigation/routes';
import { useCertificateDetailsQuery } from '../../store/queries/certificateQueries';

export function CertificateScreen({ route }: StackScreenProps<'Certificate'>): ReactElement {
  const { t } = useTranslation();
  const query = useCertificateDetailsQuery(route.params);
  const { data } = query;

  if (data && (data.openedVersion || data.details.lineItems.length > 0)) {
    return <CertificatePreview key={data.openedVersion?.id ?? data.details.order.id} {...data} />;
  }
  return (
    <Screen header={<StackHeader title={t('certificate.title')} />}>
      <QueryView query={query}>{() => <NoItemsState />}</QueryView>
    </Screen>
  );
}
