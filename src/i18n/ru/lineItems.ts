export const lineItems = {};
