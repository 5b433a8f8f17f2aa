export const errorCodes = {};
