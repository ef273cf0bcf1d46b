import { formatDecimalAmount } from '@kerbline/domain';
import { runTransaction } from '../database/transaction.js';
import { listDuePayoutsForUpdate, updatePayouts } from './payoutRepository.js';

/**
 * Records a poster's payment of one row of listAmountsDue, and returns the number of jobs that it funds.
 * `through` excludes the jobs that were completed after that row was invoiced.
 */
export function markPayoutsReceived(context, { posterId, currency, amount, through }) {
  return runTransaction(context, async ({ database, now }) => {
    const payouts = await listDuePayoutsForUpdate(database, { posterId, currency, through });
    if (payouts.length === 0) {
      throw new Error(
        `Poster "${posterId}" has no unpaid ${currency} job through ${through.toISOString()}. ` +
          'The payment is already recorded, or a value differs from its list-due row.',
      );
    }
    const dueAmount = payouts.reduce((sum, payout) => sum + payout.amount, 0);
    if (dueAmount !== amount) {
      const [dueText, receivedText] = [dueAmount, amount].map(formatDecimalAmount);
      throw new Error(
        `Poster "${posterId}" owes ${dueText} ${currency} through ${through.toISOString()}, not ${receivedText}`,
      );
    }
    await updatePayouts(database, payouts, { receivedAt: now });
    return payouts.length;
  });
}
