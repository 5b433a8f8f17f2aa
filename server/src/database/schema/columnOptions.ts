export const INSTANT = { withTimezone: true, precision: 3 } as const;

/** For bigint columns whose values are validated to stay below 2^53. */
export const SAFE_INTEGER = { mode: 'number' } as const;
