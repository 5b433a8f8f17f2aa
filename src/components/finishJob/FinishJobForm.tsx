import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderDetails } from '../../database/repositories/orderDetails';
import type { CertificateDraft } from '../../hooks/certificate/useCertificateIssue';
import { useClientSignature } from '../../hooks/order/useClientSignature';
import { useFinishJobForm } from '../../hooks/order/useFinishJobForm';
import { useFormat } from '../../hooks/useFormat';
import { FormScreen } from '../ui/form/FormScreen';
import { FinishPaymentCard } from './FinishPaymentCard';
import { FinishSummary } from './FinishSummary';
import { SignatureCard } from './SignatureCard';
import { WarrantyCard } from './WarrantyCard';

interface FinishJobFormProps {
  details: OrderDetails;
  /** Called once the status, the warranty and the payment are stored. */
  onFinished: (draft: CertificateDraft) => void;
}

export function FinishJobForm({ details, onFinished }: FinishJobFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatOrderNumber } = useFormat();
  const { order, client } = details;
  const signature = useClientSignature(details);
  const { form, paymentMinor, remainingMinor } = useFinishJobForm(order, (finishedDetails) =>
    onFinished({
      details: finishedDetails,
      signature: signature.findSignatureFor(finishedDetails),
    }),
  );

  return (
    <FormScreen
      form={form}
      title={t('finishJob.title')}
      subtitle={t('certificate.orderSubtitle', {
        number: formatOrderNumber(order),
        client: client.name,
      })}
      submitLabel={t('finishJob.submit')}
      submitIcon="share-variant"
      hasUnsavedChanges={form.dirty || signature.strokes.length > 0}
    >
      <FinishPaymentCard order={order} />
      <WarrantyCard order={order} />
      <SignatureCard signature={signature} />
      {form.isValid && (
        <FinishSummary paymentMinor={paymentMinor} remainingMinor={remainingMinor} />
      )}
    </FormScreen>
  );
}
