import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CertificateDetails } from '../../database/repositories/certificates';
import { useCertificatePreview } from '../../hooks/certificate/useCertificatePreview';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../ui/Button';
import { ActionBar } from '../ui/layout/ActionBar';
import { Screen } from '../ui/layout/Screen';
import { StackHeader } from '../ui/layout/StackHeader';
import { DocumentView } from './DocumentView';

export function CertificatePreview({
  details,
  versions,
  openedVersion,
}: CertificateDetails): ReactElement {
  const { t } = useTranslation();
  const { formatOrderNumber, formatDate } = useFormat();
  const { certificate, pdf, isSaving, save, share } = useCertificatePreview(details, openedVersion);
  const savedVersion = versions.find((version) => version.id === certificate?.id);
  const isDisabled = pdf.bytes === null || isSaving;

  const subtitle = t('certificate.subtitle', {
    number: formatOrderNumber(details.order),
    version: savedVersion?.versionNumber ?? versions.length + 1,
  });
  const caption = certificate
    ? t('certificate.savedHint', { date: formatDate(certificate.createdAt) })
    : t('certificate.shareHint');

  return (
    <Screen
      header={<StackHeader title={t('certificate.title')} subtitle={subtitle} />}
      footer={
        <ActionBar>
          {!certificate && (
            <Button
              variant="tonal"
              label={t('certificate.save')}
              disabled={isDisabled}
              onPress={save}
            />
          )}
          <Button
            icon="share-variant"
            label={t('common.share')}
            disabled={isDisabled}
            onPress={share}
          />
        </ActionBar>
      }
    >
      <DocumentView pdf={pdf} isSaved={certificate !== null} caption={caption} />
    </Screen>
  );
}
