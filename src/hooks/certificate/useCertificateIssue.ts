import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import type { OrderDetails } from '../../database/repositories/orderDetails';
import type { Signature } from '../../domain/signature';
import { buildCertificateHtml } from '../../services/certificate/documentHtml';
import { useDocumentInput } from './useDocumentInput';
import { useSaveCertificate } from './useSaveCertificate';
import { useSharePdf } from './useSharePdf';

/** A signature stays with the snapshot that was signed, so a retry never prints it on a changed order. */
export interface CertificateDraft {
  details: OrderDetails;
  signature: Signature | null;
}

export interface IssueAttempt {
  draft: CertificateDraft;
  hasFailed: boolean;
}

interface CertificateIssue {
  attempt: IssueAttempt | null;
  /** Prints and saves the certificate, then leaves the screen and opens Share. Never rejects. */
  issueCertificate: (draft: CertificateDraft) => Promise<void>;
}

export function useCertificateIssue(): CertificateIssue {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { printer, logger } = useServices();
  const { showToast } = useToast();
  const createDocumentInput = useDocumentInput();
  const saveCertificate = useSaveCertificate();
  const sharePdf = useSharePdf();
  const [attempt, setAttempt] = useState<IssueAttempt | null>(null);

  async function issueCertificate(draft: CertificateDraft): Promise<void> {
    const { details, signature } = draft;
    setAttempt({ draft, hasFailed: false });
    try {
      const bytes = await printer.printPdf(
        buildCertificateHtml(createDocumentInput(details), signature),
      );
      await saveCertificate({ details, bytes, signed: signature !== null });
      showToast(t('finishOrder.finished'));
      // The user may have left while the PDF was printing.
      if (!navigation.isFocused()) return;
      navigation.goBack();
      sharePdf({ kind: 'certificate', order: details.order, bytes });
    } catch (error) {
      logger.logError(`Issuing the certificate of order ${details.order.id} failed`, error);
      setAttempt({ draft, hasFailed: true });
    }
  }

  return { attempt, issueCertificate };
}
