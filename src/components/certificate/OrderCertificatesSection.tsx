import type { OrderDetails } from '../../database/repositories/orderDetails';

interface OrderCertificatesSectionProps {
  details: OrderDetails;
}

export function OrderCertificatesSection(_props: OrderCertificatesSectionProps): null {
  return null;
}
