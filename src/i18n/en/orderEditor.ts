export const orderEditor = {};
