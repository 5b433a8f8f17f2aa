import { json, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { requireSession } from '../../middleware/authentication.js';
import { createRateLimiter, getIpKey } from '../../rateLimiter.js';
import { parseInput } from '../../validation.js';
import { sessionRequestSchema } from './schemas.js';
import { createAccount, createSession, deleteSession, findDevice } from './service.js';

export function createAuthRouter({ database, config: { limits } }: Dependencies): Router {
  const router = Router();
  const accountLimiter = createRateLimiter(database, {
    name: 'new_accounts',
    limit: limits.newAccountsPerIpPerHour,
  });
  const signInLimiter = createRateLimiter(database, {
    name: 'sign_ins',
    limit: limits.signInsPerDevicePerHour,
  });

  router.post('/auth/session', json(), async (request, response) => {
    const input = parseInput(sessionRequestSchema, request.body);
    let device = await findDevice(database, input.deviceKey);
    if (device) {
      await signInLimiter.consume(device.id);
    } else {
      await accountLimiter.consume(getIpKey(request));
      device = await createAccount(database, input);
    }
    response.json(await createSession(database, device));
  });

  router.delete('/auth/session', requireSession(database), async (_request, response) => {
    await deleteSession(database, response.locals.caller);
    response.sendStatus(204);
  });

  return router;
}
