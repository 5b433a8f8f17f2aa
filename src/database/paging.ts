export const PAGE_SIZE = 40;

export interface Page {
  limit: number;
  offset: number;
}

export const FIRST_PAGE: Page = { limit: PAGE_SIZE, offset: 0 };
