import type { PaymentKind } from '../../domain/enumerations';
import type { LineItem, Payment } from '../../domain/records';
import type { ScheduleMode } from '../visit/useScheduleVisitForm';

/** The sheet that is open over the order card. */
export type OrderSheet =
  | { name: 'menu' | 'status' | 'addLineItem' | 'discount' | 'diagnosticFee' }
  | { name: 'neededPart'; mode: 'startWaiting' | 'edit' }
  | { name: 'editLineItem'; lineItem: LineItem }
  | { name: 'payment'; payment?: Payment; initialKind?: PaymentKind }
  | { name: 'visit'; mode: ScheduleMode }
  | { name: 'cleanup'; mode: 'cancel' | 'delete' };

export type OpenOrderSheet = (sheet: OrderSheet) => void;
