import { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { parseInput } from '../../validation.js';
import { requireMembership } from '../workspace/access.js';
import { readUploadedFile } from './multipart.js';
import { fileParamsSchema, fileTableNameSchema, uploadFieldsSchema } from './schemas.js';
import { getFile, listMissingFiles, storeFile } from './service.js';

export function createFileRouter({ database, config }: Dependencies): Router {
  const router = Router();
  const quotaBytes = config.limits.fileBytesPerWorkspace;

  for (const tableName of fileTableNameSchema.options) {
    router.post(`/${tableName}/upload`, async (request, response) => {
      const content = await readUploadedFile(request, response);
      const { fileKey, workspaceId } = parseInput(uploadFieldsSchema, request.body);
      const membership = await requireMembership(database, response.locals.caller, workspaceId);
      await storeFile(database, membership, { tableName, fileKey, content }, quotaBytes);
      response.sendStatus(204);
    });

    router.get(`/${tableName}/:id/file`, async (request, response) => {
      const { workspaceId } = await requireMembership(database, response.locals.caller);
      const { id } = parseInput(fileParamsSchema, request.params);
      const file = await getFile(database, workspaceId, tableName, id);
      response.attachment().type(file.contentType).send(file.content);
    });
  }

  router.get('/sync/missing-files', async (_request, response) => {
    const { workspaceId } = await requireMembership(database, response.locals.caller);
    response.json({ files: await listMissingFiles(database, workspaceId) });
  });

  return router;
}
