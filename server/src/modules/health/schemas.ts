import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { describeOperation } from '../../openapi/operation.js';

export const healthPaths: ZodOpenApiPathsObject = {
  '/health': {
    get: describeOperation({
      operationId: 'getHealth',
      summary: 'Succeeds when the database answers',
      security: [],
      response: z.object({ status: z.literal('ok') }),
    }),
  },
};
