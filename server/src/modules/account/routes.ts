import { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { createRateLimiter, getIpKey } from '../../rateLimiter.js';
import { parseInput } from '../../validation.js';
import { requireMembership } from '../workspace/access.js';
import { renameMember } from '../workspace/members.js';
import { sendEmailCode } from './emailCodes.js';
import {
  deviceParamsSchema,
  emailCodeRequestSchema,
  emailConfirmationSchema,
  updateAccountRequestSchema,
} from './schemas.js';
import {
  confirmEmail,
  deleteAccount,
  getAccount,
  recoverAccount,
  revokeDevice,
} from './service.js';

export function createAccountRouter({
  database,
  mailer,
  config: { limits },
}: Dependencies): Router {
  const router = Router();
  const senderLimiter = createRateLimiter(database, {
    name: 'mails_per_ip',
    limit: limits.mailsPerIpPerHour,
  });
  const recipientLimiter = createRateLimiter(database, {
    name: 'mails_per_recipient',
    limit: limits.mailsPerRecipientPerHour,
  });

  router.get('/account', async (_request, response) => {
    response.json(await getAccount(database, response.locals.caller));
  });

  router.patch('/account', async (request, response) => {
    const membership = await requireMembership(database, response.locals.caller);
    const { displayName } = parseInput(updateAccountRequestSchema, request.body);
    response.json(await renameMember(database, membership, displayName));
  });

  router.delete('/account', async (_request, response) => {
    await deleteAccount(database, response.locals.caller);
    response.sendStatus(204);
  });

  router.delete('/account/devices/:deviceId', async (request, response) => {
    const { deviceId } = parseInput(deviceParamsSchema, request.params);
    await revokeDevice(database, response.locals.caller, deviceId);
    response.sendStatus(204);
  });

  router.post('/account/email/code', async (request, response) => {
    const input = parseInput(emailCodeRequestSchema, request.body);
    if (!mailer) throw new ApiError('mail_not_configured', 'SMTP_URL is not set');

    await senderLimiter.consume(getIpKey(request));
    await recipientLimiter.consume(input.email);
    await sendEmailCode(database, mailer, response.locals.caller.deviceId, input);
    response.sendStatus(204);
  });

  router.post('/account/email/confirm', async (request, response) => {
    const confirmation = parseInput(emailConfirmationSchema, request.body);
    response.json(await confirmEmail(database, response.locals.caller, confirmation));
  });

  router.post('/account/recover', async (request, response) => {
    const confirmation = parseInput(emailConfirmationSchema, request.body);
    response.json(await recoverAccount(database, response.locals.caller, confirmation));
  });

  return router;
}
