import { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { parseInput } from '../../validation.js';
import { requireMembership } from '../workspace/access.js';
import { parseCursor } from './cursor.js';
import { getRecordJson, pullChanges, serializePullResult } from './pull.js';
import { pushChanges } from './push.js';
import { restoreRecords } from './restore.js';
import {
  pullQuerySchema,
  pushEnvelopeSchema,
  recordParamsSchema,
  restoreEnvelopeSchema,
} from './schemas.js';

export function createSyncRouter({ database }: Dependencies): Router {
  const router = Router();

  router.post('/sync/push', async (request, response) => {
    const input = parseInput(pushEnvelopeSchema, request.body);
    const membership = await requireMembership(database, response.locals.caller, input.workspaceId);
    const results = await pushChanges(database, membership, input);
    response.json({ results, serverTime: new Date() });
  });

  router.get('/sync/pull', async (request, response) => {
    const { since, pageSize } = parseInput(pullQuerySchema, request.query);
    const cursor = since ? parseCursor(since) : undefined;
    const { workspaceId } = await requireMembership(
      database,
      response.locals.caller,
      cursor?.workspaceId,
    );
    const result = await pullChanges(database, workspaceId, cursor, pageSize);
    response.type('json').send(serializePullResult(result));
  });

  router.get('/sync/records/:table/:recordId', async (request, response) => {
    const { workspaceId } = await requireMembership(database, response.locals.caller);
    const { table, recordId } = parseInput(recordParamsSchema, request.params);
    response.type('json').send(await getRecordJson(database, workspaceId, table, recordId));
  });

  router.post('/sync/restore', async (request, response) => {
    const input = parseInput(restoreEnvelopeSchema, request.body);
    const membership = await requireMembership(database, response.locals.caller, input.workspaceId);
    const results = await restoreRecords(database, membership, input);
    response.json({ results, serverTime: new Date() });
  });

  return router;
}
