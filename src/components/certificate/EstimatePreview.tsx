import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/RuntimeContext';
import type { OrderDetails } from '../../database/repositories/orderDetails';
import { useDocumentInput } from '../../hooks/certificate/useDocumentInput';
import { usePdf } from '../../hooks/certificate/usePdf';
import { useSharePdf } from '../../hooks/certificate/useSharePdf';
import { useFormat } from '../../hooks/useFormat';
import { buildEstimateHtml } from '../../services/certificate/documentHtml';
import { Button } from '../ui/Button';
import { ActionBar } from '../ui/layout/ActionBar';
import { Screen } from '../ui/layout/Screen';
import { StackHeader } from '../ui/layout/StackHeader';
import { DocumentView } from './DocumentView';

interface EstimatePreviewProps {
  details: OrderDetails;
}

export function EstimatePreview({ details }: EstimatePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatOrderNumber } = useFormat();
  const { printer } = useServices();
  const createDocumentInput = useDocumentInput();
  const sharePdf = useSharePdf();
  const { order, client } = details;

  const estimateHtml = buildEstimateHtml(createDocumentInput(details));
  const pdf = usePdf(useCallback(() => printer.printPdf(estimateHtml), [printer, estimateHtml]));
  const subtitle = t('certificate.orderSubtitle', {
    number: formatOrderNumber(order),
    client: client.name,
  });

  function handleShare(): void {
    if (pdf.bytes) sharePdf({ kind: 'estimate', order, bytes: pdf.bytes });
  }

  return (
    <Screen
      header={<StackHeader title={t('certificate.estimate.title')} subtitle={subtitle} />}
      footer={
        <ActionBar>
          <Button
            icon="share-variant"
            label={t('common.share')}
            disabled={pdf.bytes === null}
            onPress={handleShare}
          />
        </ActionBar>
      }
    >
      <DocumentView pdf={pdf} isSaved={false} caption={t('certificate.estimate.hint')} />
    </Screen>
  );
}
