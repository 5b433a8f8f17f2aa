export const finishJob = {};
