import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderDetails } from '../../database/repositories/orderDetails';
import type { CertificateDraft } from '../../hooks/certificate/useCertificateIssue';
import { useClientSignature } from '../../hooks/finishOrder/useClientSignature';
import { useFinishOrderForm } from '../../hooks/finishOrder/useFinishOrderForm';
import { useFormat } from '../../hooks/useFormat';
import { FormScreen } from '../ui/form/FormScreen';
import { FinishPaymentCard } from './FinishPaymentCard';
import { FinishSummary } from './FinishSummary';
import { SignatureCard } from './SignatureCard';
import { WarrantyCard } from './WarrantyCard';

interface FinishOrderFormProps {
  details: OrderDetails;
  /** Called once the status, the warranty and the payment are stored. */
  onFinished: (draft: CertificateDraft) => void;
}

export function FinishOrderForm({ details, onFinished }: FinishOrderFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatOrderNumber } = useFormat();
  const { order, client } = details;
  const isDone = order.status === 'done';
  const signature = useClientSignature(details);
  const { form, paymentMinor, remainingMinor } = useFinishOrderForm(order, (finishedDetails) =>
    onFinished({
      details: finishedDetails,
      signature: signature.findSignatureFor(finishedDetails),
    }),
  );

  return (
    <FormScreen
      form={form}
      title={t(isDone ? 'orderCard.menu.warrantyAndSignature' : 'finishOrder.title')}
      subtitle={t('certificate.orderSubtitle', {
        number: formatOrderNumber(order),
        client: client.name,
      })}
      submitLabel={t(isDone ? 'finishOrder.doneSubmit' : 'finishOrder.submit')}
      submitIcon="share-variant"
      hasUnsavedChanges={form.dirty || signature.strokes.length > 0}
    >
      <FinishPaymentCard order={order} />
      <WarrantyCard order={order} />
      <SignatureCard signature={signature} />
      {form.isValid && (
        <FinishSummary
          isDone={isDone}
          paymentMinor={paymentMinor}
          remainingMinor={remainingMinor}
        />
      )}
    </FormScreen>
  );
}
