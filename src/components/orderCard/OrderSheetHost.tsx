import type { ReactElement } from 'react';

import type { OrderDetails } from '../../database/repositories/orderDetails';
import type { OrderStatus } from '../../domain/enumerations';
import type { OpenOrderSheet, OrderSheet } from '../../hooks/orderCard/orderSheet';
import { AddLineItemSheet } from '../lineItem/AddLineItemSheet';
import { DiscountSheet } from '../lineItem/DiscountSheet';
import { EditLineItemSheet } from '../lineItem/EditLineItemSheet';
import { PaymentSheet } from '../payment/PaymentSheet';
import { ScheduleVisitSheet } from '../visit/ScheduleVisitSheet';
import { DiagnosticFeeSheet } from './DiagnosticFeeSheet';
import { NeededPartSheet } from './NeededPartSheet';
import { OrderCleanupSheet } from './OrderCleanupSheet';
import { OrderMenu } from './OrderMenu';
import { StatusSheet } from './StatusSheet';

interface OrderSheetHostProps {
  sheet: OrderSheet;
  details: OrderDetails;
  onOpenSheet: OpenOrderSheet;
  onRequestStatus: (status: OrderStatus) => void;
  onClose: () => void;
}

export function OrderSheetHost({
  sheet,
  details,
  onOpenSheet,
  onRequestStatus,
  onClose,
}: OrderSheetHostProps): ReactElement {
  const { order } = details;
  switch (sheet.name) {
    case 'menu':
      return <OrderMenu order={order} onOpenSheet={onOpenSheet} onClose={onClose} />;
    case 'status':
      return (
        <StatusSheet currentStatus={order.status} onSelect={onRequestStatus} onClose={onClose} />
      );
    case 'addLineItem':
      return <AddLineItemSheet details={details} onClose={onClose} />;
    case 'editLineItem':
      return <EditLineItemSheet lineItem={sheet.lineItem} onClose={onClose} />;
    case 'discount':
      return <DiscountSheet details={details} onClose={onClose} />;
    case 'payment':
      return (
        <PaymentSheet
          orderId={order.id}
          payment={sheet.payment}
          initialKind={sheet.initialKind}
          onClose={onClose}
        />
      );
    case 'visit':
      return <ScheduleVisitSheet order={order} mode={sheet.mode} onClose={onClose} />;
    case 'neededPart':
      return <NeededPartSheet order={order} mode={sheet.mode} onClose={onClose} />;
    case 'diagnosticFee':
      return <DiagnosticFeeSheet details={details} onClose={onClose} />;
    case 'cleanup':
      return <OrderCleanupSheet details={details} mode={sheet.mode} onClose={onClose} />;
  }
}
