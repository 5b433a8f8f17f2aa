import { Router } from 'express';
import { pingDatabase } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';

export function createHealthRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/health', async (_request, response) => {
    await pingDatabase(database);
    response.json({ status: 'ok' });
  });

  return router;
}
