import { and, eq } from 'drizzle-orm';

import type { Photo } from '../../domain/records';
import type { Database } from '../database';
import { photos } from '../schema/orders';

export function listPhotos(database: Database, orderId: string): Promise<Photo[]> {
  return database.orm
    .select()
    .from(photos)
    .where(and(eq(photos.orderId, orderId), eq(photos.deleted, false)))
    .orderBy(photos.createdAt, photos.id);
}
