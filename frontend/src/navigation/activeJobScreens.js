export const ACTIVE_JOB_SCREENS = {};
