import { useRuntime } from '../../context/RuntimeContext';
import type { OrderDetails } from '../../database/repositories/orderDetails';
import type { Certificate } from '../../domain/records';
import { saveRecordWithFile } from '../../services/file/recordFiles';
import { useWorkspace } from '../account/useWorkspace';

interface PrintedCertificate {
  /** The snapshot of the order that `bytes` was printed from. */
  details: OrderDetails;
  bytes: Uint8Array;
  signed: boolean;
}

/** Adds a version to the order's history and queues its upload. */
export function useSaveCertificate(): (certificate: PrintedCertificate) => Promise<Certificate> {
  const runtime = useRuntime();
  const { currency } = useWorkspace();
  return ({ details: { order, totals }, bytes, signed }) =>
    saveRecordWithFile(
      runtime,
      'certificates',
      { orderId: order.id, totalMinor: totals.totalMinor, currency, signed },
      bytes,
    );
}
