export const activeJob = {};
