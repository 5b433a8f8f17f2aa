import { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { createRateLimiter, getIpKey } from '../../rateLimiter.js';
import { parseInput } from '../../validation.js';
import { requireMembership } from './access.js';
import { removeMember, transferOwnership } from './members.js';
import {
  createWorkspaceRequestSchema,
  joinWorkspaceRequestSchema,
  memberReferenceSchema,
  updateWorkspaceRequestSchema,
} from './schemas.js';
import {
  createWorkspace,
  getWorkspace,
  joinWorkspace,
  renewInviteCode,
  updateWorkspace,
} from './service.js';

export function createWorkspaceRouter({ database, config }: Dependencies): Router {
  const router = Router();
  const guessLimiter = createRateLimiter(database, {
    name: 'invite_guesses',
    limit: config.limits.inviteGuessesPerHour,
  });

  router.post('/workspaces', async (request, response) => {
    const input = parseInput(createWorkspaceRequestSchema, request.body);
    response.json(await createWorkspace(database, response.locals.caller.userId, input));
  });

  router.post('/workspaces/join', async (request, response) => {
    const input = parseInput(joinWorkspaceRequestSchema, request.body);
    const { userId } = response.locals.caller;
    const limiterKeys = [userId, getIpKey(request)];

    // Counting first and refunding a right guess keeps parallel guesses within the limit.
    for (const key of limiterKeys) await guessLimiter.consume(key);
    const workspace = await joinWorkspace(database, userId, input);
    for (const key of limiterKeys) await guessLimiter.refund(key);
    response.json(workspace);
  });

  router.get('/workspaces/current', async (_request, response) => {
    const { workspaceId } = await requireMembership(database, response.locals.caller);
    response.json(await getWorkspace(database, workspaceId));
  });

  router.patch('/workspaces/current', async (request, response) => {
    const membership = await requireMembership(database, response.locals.caller);
    const settings = parseInput(updateWorkspaceRequestSchema, request.body);
    response.json(await updateWorkspace(database, membership, settings));
  });

  router.post('/workspaces/current/invite-code', async (_request, response) => {
    const membership = await requireMembership(database, response.locals.caller);
    response.json(await renewInviteCode(database, membership));
  });

  router.post('/workspaces/current/owner', async (request, response) => {
    const membership = await requireMembership(database, response.locals.caller);
    const { userId } = parseInput(memberReferenceSchema, request.body);
    response.json(await transferOwnership(database, membership, userId));
  });

  router.delete('/workspaces/current/members/:userId', async (request, response) => {
    const membership = await requireMembership(database, response.locals.caller);
    const { userId } = parseInput(memberReferenceSchema, request.params);
    await removeMember(database, membership, userId);
    response.sendStatus(204);
  });

  return router;
}
