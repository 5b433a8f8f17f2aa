import type { Order } from '../../domain/records';

interface ScheduleVisitSheetProps {
  order: Order;
  mode: 'schedule' | 'reschedule' | 'returnVisit';
  onClose: () => void;
}

export function ScheduleVisitSheet(_props: ScheduleVisitSheetProps): null {
  return null;
}
