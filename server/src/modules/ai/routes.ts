import { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { createRateLimiter, type RateLimiter } from '../../rateLimiter.js';
import { SECONDS_PER_DAY } from '../../time.js';
import { parseInput } from '../../validation.js';
import { requireMembership } from '../workspace/access.js';
import { chatRequestSchema } from './schemas.js';
import { answerChatRequest } from './service.js';

const SERVER_LIMITER_KEY = 'server';

export function createAiRouter({ database, languageModel, config }: Dependencies): Router {
  const router = Router();
  const createDailyLimiter = (name: string, limit: number): RateLimiter =>
    createRateLimiter(database, {
      name,
      limit,
      windowSeconds: SECONDS_PER_DAY,
      errorCode: 'ai_limit_reached',
    });
  const userLimiter = createDailyLimiter('ai-user', config.limits.aiRequestsPerUserPerDay);
  const serverLimiter = createDailyLimiter('ai-server', config.limits.aiRequestsPerDay);

  router.post('/ai/chat', async (request, response) => {
    const { userId } = await requireMembership(database, response.locals.caller);
    const input = parseInput(chatRequestSchema, request.body);
    if (!languageModel) throw new ApiError('ai_not_configured', 'AI_BASE_URL is not set');

    // In this order, a user past their own limit cannot use up the server's.
    await userLimiter.consume(userId);
    await serverLimiter.consume(SERVER_LIMITER_KEY);
    response.json(await answerChatRequest(languageModel, input));
  });

  return router;
}
