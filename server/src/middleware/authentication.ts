import type { RequestHandler } from 'express';
import type { Database } from '../database/connection.js';
import { ApiError } from '../errors.js';
import { authenticateToken, type Caller } from '../modules/auth/caller.js';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set by `requireSession`. */
    caller: Caller;
  }
}

export function requireSession(database: Database): RequestHandler {
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) throw new ApiError('unauthorized', 'The Authorization header has no bearer token');

    response.locals.caller = await authenticateToken(database, token);
    next();
  };
}
