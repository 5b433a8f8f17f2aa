import { and, eq, not } from 'drizzle-orm';

import type { Certificate } from '../../domain/records';
import type { Database } from '../database';
import { certificates } from '../schema/orders';

export interface CertificateVersion extends Certificate {
  /** Counts from 1 within the order, in order of creation. */
  versionNumber: number;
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
