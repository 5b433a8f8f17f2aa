import { createDocument } from 'zod-openapi';
import { accountPaths } from '../modules/account/schemas.js';
import { aiPaths } from '../modules/ai/schemas.js';
import { authPaths } from '../modules/auth/schemas.js';
import { feedbackPaths } from '../modules/feedback/schemas.js';
import { filePaths } from '../modules/file/schemas.js';
import { healthPaths } from '../modules/health/schemas.js';
import { syncPaths } from '../modules/sync/schemas.js';
import { workspacePaths } from '../modules/workspace/schemas.js';

export function createOpenApiDocument(): ReturnType<typeof createDocument> {
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Fixday API', version: '1.0.0' },
    components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    security: [{ sessionToken: [] }],
    paths: {
      ...healthPaths,
      ...authPaths,
      ...accountPaths,
      ...workspacePaths,
      ...syncPaths,
      ...filePaths,
      ...feedbackPaths,
      ...aiPaths,
    },
  });
}
