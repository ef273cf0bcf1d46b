import { NotificationChannel } from '@kerbline/domain';
import { processDueRows } from '../database/processDueRows.js';
import { endDeliveryAttempts, listWhatsappRecipients, parseNotificationRow } from './notificationRepository.js';

// The attempts span 15 minutes. A later alert would be out of date, and the inbox has it anyway.
const MAX_ATTEMPT_COUNT = 5;

const DELIVERY_QUEUE = {
  table: 'notifications',
  batchSize: 50,
  getRetryDelayMinutes: (attemptCount) => 2 ** (attemptCount - 1),
};

async function sendNotification({ database, gateways }, { channel, userId, kind, jobId, details }) {
  if (channel === NotificationChannel.PUSH) {
    await gateways.push?.send(userId, kind, jobId);
    return;
  }
  // The user may have opted out or changed the number since the row was written.
  const [recipient] = await listWhatsappRecipients(database, [userId]);
  if (recipient) {
    await gateways.message?.send({ phone: recipient.phone, language: recipient.language, kind, jobId, details });
  }
}

/** Returns true if `notification` needs no further attempt. */
async function attemptDelivery(context, notification) {
  const { id, channel, attemptCount } = notification;
  try {
    await sendNotification(context, notification);
    return true;
  } catch (error) {
    context.logger.warn({ err: error, notificationId: id, channel, attemptCount }, 'Notification delivery failed');
    return attemptCount >= MAX_ATTEMPT_COUNT;
  }
}

async function deliverBatch(context, rows) {
  const outcomes = await Promise.all(rows.map((row) => attemptDelivery(context, parseNotificationRow(row))));
  const finishedIds = rows.filter((row, index) => outcomes[index]).map(({ id }) => id);
  await endDeliveryAttempts(context.database, finishedIds);
}

/** Delivers every due notification in the background. */
export function scheduleDelivery(context) {
  context.backgroundTasks.schedule('deliver notifications', () =>
    processDueRows(context, DELIVERY_QUEUE, (rows) => deliverBatch(context, rows)),
  );
}
