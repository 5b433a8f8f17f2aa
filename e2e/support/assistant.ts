import type { Page } from '@playwright/test';

const CHAT_URL = '**/ai/chat';
const STATUS_BY_ERROR_CODE = {
  ai_refused: 422,
  ai_limit_reached: 429,
  ai_not_configured: 503,
  ai_timeout: 504,
};

/** Answers the next chat request as the server does for `code`. */
export function failNextChatRequest(page: Page, code: keyof typeof STATUS_BY_ERROR_CODE) {
  const response = { status: STATUS_BY_ERROR_CODE[code], json: { error: { code, message: '' } } };
  return page.route(CHAT_URL, (route) => route.fulfill(response), { times: 1 });
}

/** Leaves every chat request unanswered. */
export function stallChatRequests(page: Page) {
  return page.route(CHAT_URL, () => {});
}

export function answerChatRequests(page: Page, text: string) {
  return page.route(CHAT_URL, (route) => route.fulfill({ json: { text } }));
}
