import { useTranslation } from 'react-i18next';

import { getOrderNumberText, type OrderNumbers } from '../../domain/orderNumber';
import { useShare } from '../useShare';

interface SharedPdf {
  kind: 'certificate' | 'estimate';
  order: OrderNumbers;
  bytes: Uint8Array;
}

export function useSharePdf(): (pdf: SharedPdf) => void {
  const { t } = useTranslation();
  const { shareFile } = useShare();
  return ({ kind, order, bytes }) =>
    shareFile({
      fileName: t(`certificate.fileName.${kind}`, { number: getOrderNumberText(order) }),
      mimeType: 'application/pdf',
      bytes,
    });
}
