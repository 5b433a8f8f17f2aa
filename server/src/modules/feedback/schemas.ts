import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { describeOperation } from '../../openapi/operation.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '../../validation.js';

export const feedbackRequestSchema = z
  .object({
    text: createRequiredTextSchema(MAX_NOTES_LENGTH),
    appVersion: createTextSchema(MAX_NAME_LENGTH),
  })
  .meta({ id: 'FeedbackRequest' });

export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;

export const feedbackPaths: ZodOpenApiPathsObject = {
  '/feedback': {
    post: describeOperation({
      operationId: 'sendFeedback',
      summary: 'Stores a message, which is then mailed to the operator',
      body: feedbackRequestSchema,
    }),
  },
};
