import type { NextFunction, Request, Response } from 'express';

/** Keeps client data out of proxies and out of the device's HTTP cache, which sign-out does not erase. */
export function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.set('Cache-Control', 'no-store');
  next();
}
