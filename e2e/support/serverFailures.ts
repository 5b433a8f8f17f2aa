import type { Page } from '@playwright/test';

import type { PushRequest, ServerErrorCode } from '../../src/services/api/types';

const headers = { 'Access-Control-Allow-Origin': '*' };

export function refuseRequests(page: Page, urlPattern: string, code: ServerErrorCode) {
  const json = { error: { code, message: 'Refused by the test' } };
  return page.route(urlPattern, (route) => route.fulfill({ status: 403, headers, json }));
}

export function refusePulls(page: Page, code: ServerErrorCode) {
  return refuseRequests(page, '**/sync/pull*', code);
}

export function rejectPushedChanges(page: Page) {
  return page.route('**/sync/push', (route) => {
    const { changes }: PushRequest = route.request().postDataJSON();
    const results = changes.map(({ id }) => ({ id, status: 'rejected' }));
    return route.fulfill({ headers, json: { results, serverTime: new Date() } });
  });
}
