import { and, eq, isNull, lte } from 'drizzle-orm';
import type { Database } from '../../database/connection.js';
import { feedback, users } from '../../database/schema/accounts.js';
import type { Dependencies } from '../../dependencies.js';
import { addSeconds, SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../../time.js';
import type { FeedbackRequest } from './schemas.js';

const FIRST_RETRY_DELAY_SECONDS = SECONDS_PER_MINUTE;
const MAX_RETRY_DELAY_SECONDS = SECONDS_PER_HOUR;

type FeedbackRow = typeof feedback.$inferSelect;

export async function storeFeedback(
  database: Database,
  userId: string,
  request: FeedbackRequest,
): Promise<void> {
  await database.insert(feedback).values({ ...request, userId, nextAttemptAt: new Date() });
}

/** Schedules the retry before the attempt, which also hides the row from other instances. */
function claimDueFeedback(database: Database): Promise<FeedbackRow | undefined> {
  const now = new Date();
  return database.transaction(async (transaction) => {
    const [row] = await transaction
      .select()
      .from(feedback)
      .where(and(isNull(feedback.mailedAt), lte(feedback.nextAttemptAt, now)))
      .orderBy(feedback.nextAttemptAt)
      .limit(1)
      .for('update', { skipLocked: true });
    if (!row) return undefined;

    const delaySeconds = Math.min(
      FIRST_RETRY_DELAY_SECONDS * 2 ** row.attemptCount,
      MAX_RETRY_DELAY_SECONDS,
    );
    await transaction
      .update(feedback)
      .set({ attemptCount: row.attemptCount + 1, nextAttemptAt: addSeconds(now, delaySeconds) })
      .where(eq(feedback.id, row.id));
    return row;
  });
}

/** Mails the messages that are due. It throws at the first failure; a later call retries. */
export async function mailPendingFeedback({
  database,
  mailer,
  config,
}: Dependencies): Promise<void> {
  if (!mailer || !config.feedbackTo) return;

  let row = await claimDueFeedback(database);
  while (row) {
    const [author] = await database.select().from(users).where(eq(users.id, row.userId));
    await mailer.sendMail({
      to: config.feedbackTo,
      replyTo: author?.email ?? undefined,
      subject: 'Fixday feedback',
      text: `User: ${row.userId}\nApp version: ${row.appVersion}\n\n${row.text}`,
    });
    await database.update(feedback).set({ mailedAt: new Date() }).where(eq(feedback.id, row.id));
    row = await claimDueFeedback(database);
  }
}
