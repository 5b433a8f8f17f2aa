import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import type { OrderDetails } from '../../database/repositories/orderDetails';
import type { Certificate } from '../../domain/records';
import { buildCertificateHtml } from '../../services/certificate/documentHtml';
import { readRecordFile } from '../../services/file/recordFiles';
import { useAsyncAction } from '../useAsyncAction';
import { useDocumentInput } from './useDocumentInput';
import { type PdfState, usePdf } from './usePdf';
import { useSaveCertificate } from './useSaveCertificate';
import { useSharePdf } from './useSharePdf';

interface CertificatePreview {
  /** Null until the previewed version is saved. */
  certificate: Certificate | null;
  pdf: PdfState;
  isSaving: boolean;
  save: () => Promise<void>;
  /** Saves first if the version is not saved yet. */
  share: () => Promise<void>;
}

/** An unsaved preview follows edits of the order. A saved one shows the stored bytes. */
export function useCertificatePreview(
  details: OrderDetails,
  openedCertificate: Certificate | null,
): CertificatePreview {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showToast } = useToast();
  const createDocumentInput = useDocumentInput();
  const saveCertificate = useSaveCertificate();
  const sharePdf = useSharePdf();
  const [certificate, setCertificate] = useState(openedCertificate);

  const source = certificate ?? buildCertificateHtml(createDocumentInput(details), null);
  const loadPdf = useCallback(
    () =>
      typeof source === 'string'
        ? runtime.services.printer.printPdf(source)
        : readRecordFile(runtime, 'certificates', source),
    [runtime, source],
  );
  const pdf = usePdf(loadPdf);

  // Save and Share are one exclusive action, so pressing both cannot add two versions.
  const action = useAsyncAction(async ({ shouldShare }: { shouldShare: boolean }) => {
    const { bytes } = pdf;
    if (!bytes) return;
    if (!certificate) {
      setCertificate(await saveCertificate({ details, bytes, signed: false }));
      showToast(t('certificate.saved'));
    }
    if (shouldShare) sharePdf({ kind: 'certificate', order: details.order, bytes });
  });

  return {
    certificate,
    pdf,
    isSaving: action.isRunning,
    save: () => action.run({ shouldShare: false }),
    share: () => action.run({ shouldShare: true }),
  };
}
