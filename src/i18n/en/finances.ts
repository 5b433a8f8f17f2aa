export const finances = {};
