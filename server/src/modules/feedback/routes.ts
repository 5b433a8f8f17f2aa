import { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { createRateLimiter } from '../../rateLimiter.js';
import { parseInput } from '../../validation.js';
import { feedbackRequestSchema } from './schemas.js';
import { mailPendingFeedback, storeFeedback } from './service.js';

export function createFeedbackRouter(dependencies: Dependencies): Router {
  const { database, mailer, config, logger } = dependencies;
  const router = Router();
  const feedbackLimiter = createRateLimiter(database, {
    name: 'feedback',
    limit: config.limits.feedbackPerUserPerHour,
  });

  router.post('/feedback', async (request, response) => {
    const input = parseInput(feedbackRequestSchema, request.body);
    if (!mailer || !config.feedbackTo) {
      throw new ApiError('mail_not_configured', 'SMTP_URL or FEEDBACK_TO is not set');
    }

    const { userId } = response.locals.caller;
    await feedbackLimiter.consume(userId);
    await storeFeedback(database, userId, input);
    response.sendStatus(204);

    mailPendingFeedback(dependencies).catch((error: unknown) => {
      logger.warn({ err: error }, 'Mailing feedback failed and will be retried');
    });
  });

  return router;
}
