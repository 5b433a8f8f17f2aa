import { lt } from 'drizzle-orm';
import type { Database } from './database/connection.js';
import { emailCodes, rateLimits, sessions } from './database/schema/accounts.js';
import type { Dependencies } from './dependencies.js';
import { mailPendingFeedback } from './modules/feedback/service.js';

async function deleteExpiredRows(database: Database): Promise<void> {
  const now = new Date();
  await database.delete(sessions).where(lt(sessions.expiresAt, now));
  await database.delete(emailCodes).where(lt(emailCodes.expiresAt, now));
  await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}

/** Periodic work that any number of instances can run at once. Failures are logged. */
export async function runMaintenance(dependencies: Dependencies): Promise<void> {
  try {
    await deleteExpiredRows(dependencies.database);
    await mailPendingFeedback(dependencies);
  } catch (error) {
    dependencies.logger.error({ err: error }, 'Maintenance failed and will be retried');
  }
}
