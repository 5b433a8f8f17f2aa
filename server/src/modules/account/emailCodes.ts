import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Database, Executor } from '../../database/connection.js';
import { emailCodes } from '../../database/schema/accounts.js';
import { ApiError } from '../../errors.js';
import { hashSecret } from '../../hash.js';
import type { Mail, Mailer } from '../../mailer.js';
import { addSeconds, SECONDS_PER_MINUTE } from '../../time.js';
import type { EmailCodeRequest, EmailConfirmation } from './schemas.js';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_GUESS_COUNT = 5;

function composeCodeMail({ email, language }: EmailCodeRequest, code: string): Mail {
  if (language === 'ru') {
    return {
      to: email,
      subject: 'Код подтверждения Fixday',
      text: [
        `Ваш код: ${code}`,
        `Введите его в приложении Fixday в течение ${CODE_LIFETIME_MINUTES} минут. Никому его не сообщайте.`,
        'Если вы не запрашивали код, просто удалите это письмо.',
      ].join('\n\n'),
    };
  }
  return {
    to: email,
    subject: 'Your Fixday code',
    text: [
      `Your code is ${code}`,
      `Enter it in the Fixday app within ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
      'If you did not ask for a code, you can ignore this message.',
    ].join('\n\n'),
  };
}

function hashCode(deviceId: string, { email, code }: EmailConfirmation): string {
  return hashSecret(`${deviceId}:${email}:${code}`);
}

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_email_code', 'code is wrong, expired or already used');
}

/** Does not look the address up, so neither the response nor its timing reveals an account. */
export async function sendEmailCode(
  database: Database,
  mailer: Mailer,
  deviceId: string,
  request: EmailCodeRequest,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const values = {
    deviceId,
    codeHash: hashCode(deviceId, { email: request.email, code }),
    guessCount: 0,
    expiresAt: addSeconds(new Date(), CODE_LIFETIME_MINUTES * SECONDS_PER_MINUTE),
  };
  await database
    .insert(emailCodes)
    .values(values)
    .onConflictDoUpdate({ target: emailCodes.deviceId, set: values });

  try {
    await mailer.sendMail(composeCodeMail(request, code));
  } catch (error) {
    throw new ApiError('mail_failed', 'The SMTP server did not accept the mail', { cause: error });
  }
}

/** Runs `action` in the transaction that deletes the code, so a failed action leaves it usable. */
export async function redeemEmailCode<Result>(
  database: Database,
  deviceId: string,
  confirmation: EmailConfirmation,
  action: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  // The guess is counted outside the transaction, which a wrong code rolls back.
  const guess = await database
    .update(emailCodes)
    .set({ guessCount: sql`${emailCodes.guessCount} + 1` })
    .where(
      and(
        eq(emailCodes.deviceId, deviceId),
        lt(emailCodes.guessCount, MAX_GUESS_COUNT),
        gt(emailCodes.expiresAt, new Date()),
      ),
    );
  if (guess.rowCount === 0) throw createInvalidCodeError();

  return database.transaction(async (transaction) => {
    const deletion = await transaction
      .delete(emailCodes)
      .where(
        and(
          eq(emailCodes.deviceId, deviceId),
          eq(emailCodes.codeHash, hashCode(deviceId, confirmation)),
        ),
      );
    if (deletion.rowCount === 0) throw createInvalidCodeError();
    return action(transaction);
  });
}
