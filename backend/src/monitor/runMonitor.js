import { deleteExpiredPasswordResets } from '../accounts/passwordReset/passwordResets.js';
import { deleteExpiredSessions } from '../accounts/sessions.js';
import { scheduleAnonymization } from '../deletion/anonymizeUsers.js';
import {
  expireOffers,
  releaseUnconfirmedJobs,
  sendAtRiskAlerts,
  sendConfirmationReminders,
  sendStillOpenAlerts,
} from '../dispatch/deadlines.js';
import { scheduleSettlement } from '../dispatch/settlePayments.js';
import { scheduleDelivery } from '../notifications/deliverNotifications.js';

// The steps that call a gateway continue in the background, so that a slow gateway cannot delay the next release.
const STEPS = [
  releaseUnconfirmedJobs,
  sendConfirmationReminders,
  sendAtRiskAlerts,
  sendStillOpenAlerts,
  expireOffers,
  deleteExpiredSessions,
  deleteExpiredPasswordResets,
  scheduleAnonymization,
  scheduleSettlement,
  scheduleDelivery,
];

/** Does everything that is due. A failed step is logged, does not stop the others, and is repeated by the next run. */
export async function runMonitor(context) {
  for (const step of STEPS) {
    try {
      await step(context);
    } catch (error) {
      context.logger.error({ err: error, step: step.name }, 'Monitor step failed');
    }
  }
}

/** Also waits for the settlements and deliveries of the run. */
export async function runMonitorToCompletion(context) {
  await runMonitor(context);
  await context.backgroundTasks.waitUntilIdle();
}
