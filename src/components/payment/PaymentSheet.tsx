import type { Payment } from '../../domain/records';

interface PaymentSheetProps {
  orderId: string;
  payment?: Payment;
  onClose: () => void;
}

export function PaymentSheet(_props: PaymentSheetProps): null {
  return null;
}
