import type { OrderDetails } from '../../database/repositories/orderDetails';

interface RepairHistorySectionProps {
  details: OrderDetails;
}

export function RepairHistorySection(_props: RepairHistorySectionProps): null {
  return null;
}
