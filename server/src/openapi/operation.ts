import type { z } from 'zod';
import type { ZodOpenApiContentObject, ZodOpenApiOperationObject } from 'zod-openapi';
import { errorResponseSchema } from '../errors.js';

interface OperationOptions extends Partial<ZodOpenApiOperationObject> {
  operationId: string;
  summary: string;
  /** Schema of the JSON request body. */
  body?: z.ZodType;
  /** Schema of the JSON response. Without it the operation responds with 204. */
  response?: z.ZodType;
}

function describeJson(schema: z.ZodType): ZodOpenApiContentObject {
  return { 'application/json': { schema } };
}

export function describeOperation(options: OperationOptions): ZodOpenApiOperationObject {
  const { body, response, responses, ...operation } = options;
  const jsonResponses: ZodOpenApiOperationObject['responses'] = response
    ? { 200: { description: 'Success', content: describeJson(response) } }
    : { 204: { description: 'Success' } };

  return {
    ...operation,
    ...(body && { requestBody: { required: true, content: describeJson(body) } }),
    responses: {
      ...(responses ?? jsonResponses),
      default: { description: 'Failure', content: describeJson(errorResponseSchema) },
    },
  };
}
