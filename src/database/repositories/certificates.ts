import { and, eq, not } from 'drizzle-orm';

import type { Certificate } from '../../domain/records';
import type { Database } from '../database';
import { certificates } from '../schema/orders';
import { findOrderDetails, type OrderDetails } from './orderDetails';

export interface CertificateVersion extends Certificate {
  /** Counts from 1 within the order, in order of creation. */
  versionNumber: number;
}

export interface CertificateReference {
  orderId: string;
  /** Undefined refers to a new version. */
  certificateId?: string;
}

export interface CertificateDetails {
  details: OrderDetails;
  versions: CertificateVersion[];
  /** Null for a new version. */
  openedVersion: CertificateVersion | null;
}

export async function listCertificateVersions(
  database: Database,
  orderId: string,
): Promise<CertificateVersion[]> {
  const rows = await database.orm
    .select()
    .from(certificates)
    .where(and(eq(certificates.orderId, orderId), not(certificates.deleted)))
    .orderBy(certificates.createdAt, certificates.id);
  return rows.map((row, index) => ({ ...row, versionNumber: index + 1 }));
}

/** Null for an unknown `certificateId`, and for a new version of a deleted order. */
export async function findCertificateDetails(
  database: Database,
  { orderId, certificateId }: CertificateReference,
): Promise<CertificateDetails | null> {
  const details = await findOrderDetails(database, orderId);
  if (!details) return null;
  const versions = await listCertificateVersions(database, orderId);
  if (certificateId === undefined) {
    return details.order.deleted ? null : { details, versions, openedVersion: null };
  }
  const openedVersion = versions.find((version) => version.id === certificateId);
  return openedVersion ? { details, versions, openedVersion } : null;
}
