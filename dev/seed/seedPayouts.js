import { markPayoutsReceived } from '@kerbline/backend/src/payouts/markPayoutsReceived.js';
import { createBatch, markBatchPaid } from '@kerbline/backend/src/payouts/payoutBatches.js';
import { listDuePayoutsForUpdate } from '@kerbline/backend/src/payouts/payoutRepository.js';
import { getLocalDate, getStartOfLocalDate, getWeekStart } from '@kerbline/domain';
import { DEMO_TIME_ZONE } from './scheduledScenarios.js';

/** Pays out the card jobs of `agencies` that were completed before the current week. */
export async function seedPayouts(context, agencies) {
  const weekStart = getWeekStart(getLocalDate(context.clock.now(), DEMO_TIME_ZONE));
  const through = getStartOfLocalDate(weekStart, DEMO_TIME_ZONE);
  for (const { id: posterId } of agencies) {
    const invoice = { posterId, currency: 'EUR', through };
    const payouts = await listDuePayoutsForUpdate(context.database, invoice);
    if (payouts.length > 0) {
      await markPayoutsReceived(context, { ...invoice, amount: payouts.reduce((sum, { amount }) => sum + amount, 0) });
    }
  }
  const { batchId } = await createBatch(context);
  if (batchId) {
    await markBatchPaid(context, batchId);
  }
}
