// A scenario drives the app through related states, and calls `captureState(stateName, expectedText)` in each.
// The screenshots and the accessibility test run the same scenarios. None changes a demo job or profile.
import { ACCOUNT_SCENARIOS } from './account.js';
import { ACTIVE_JOB_SCENARIOS } from './activeJob.js';
import { AGENCY_SCENARIOS } from './agency.js';
import { AUTH_SCENARIOS } from './auth.js';
import { DATA_STATE_SCENARIOS } from './dataStates.js';
import { EVIDENCE_SCENARIOS } from './evidence.js';
import { LONG_CONTENT_SCENARIOS } from './longContent.js';
import { POOL_SCENARIOS } from './pool.js';
import { TAKING_SCENARIOS } from './taking.js';
import { TRANSFER_SCENARIOS } from './transfer.js';

export const SCENARIOS = {
  ...AUTH_SCENARIOS,
  ...POOL_SCENARIOS,
  ...ACCOUNT_SCENARIOS,
  ...AGENCY_SCENARIOS,
  ...EVIDENCE_SCENARIOS,
  ...ACTIVE_JOB_SCENARIOS,
  ...TAKING_SCENARIOS,
  ...TRANSFER_SCENARIOS,
  ...LONG_CONTENT_SCENARIOS,
  ...DATA_STATE_SCENARIOS,
};
