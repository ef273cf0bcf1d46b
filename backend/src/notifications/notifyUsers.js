import { randomUUID } from 'node:crypto';
import { Actor, isInLastHour, NotificationChannel, NotificationKind } from '@kerbline/domain';
import { BusTopic, publishAfterCommit } from '../realtime/eventBus.js';
import { scheduleDelivery } from './deliverNotifications.js';
import { insertNotifications, listWhatsappRecipients } from './notificationRepository.js';

const LAST_HOUR_WHATSAPP_KINDS = [NotificationKind.RELEASED, NotificationKind.CANCELLED, NotificationKind.PROBLEM];

function isSentByWhatsapp({ job, kind, details }, now) {
  if (kind === NotificationKind.CHANGED) {
    return details.changedFields.includes('pickupAt');
  }
  const isLastHourAlert = LAST_HOUR_WHATSAPP_KINDS.includes(kind) && isInLastHour(job, now);
  return isLastHourAlert || kind === NotificationKind.CONFIRM_REMINDER;
}

/** `details` holds no personal data, so it needs neither the visibility policy nor anonymisation. */
function buildNotification({ job, kind, details }, { userId, channel, sentAt }) {
  const { pickupAt, tz, pickupArea, dropoffArea, fee, currency } = job;
  const audience = userId === job.posterId ? Actor.POSTER : Actor.DRIVER;
  return {
    id: randomUUID(),
    userId,
    jobId: job.id,
    kind,
    channel,
    sentAt,
    readAt: null,
    details: { audience, pickupAt, tz, pickupArea, dropoffArea, fee, currency, ...details },
  };
}

/** Stores `content`, a `{ job, kind, details? }`, for each of `userIds`, and delivers it after the commit. */
export async function notifyUsers(transaction, userIds, content) {
  if (userIds.length === 0) {
    return;
  }
  const { database, gateways, now } = transaction;
  const usesWhatsapp = gateways.message && isSentByWhatsapp(content, now);
  const whatsappRecipients = usesWhatsapp ? await listWhatsappRecipients(database, userIds) : [];
  const pushNotifications = userIds.map((userId) =>
    buildNotification(content, { userId, channel: NotificationChannel.PUSH, sentAt: now }),
  );
  const whatsappNotifications = whatsappRecipients.map(({ id }) =>
    buildNotification(content, { userId: id, channel: NotificationChannel.WHATSAPP, sentAt: now }),
  );
  const hasGateway = ({ channel }) => channel === NotificationChannel.WHATSAPP || Boolean(gateways.push);
  await insertNotifications(database, [...pushNotifications, ...whatsappNotifications], hasGateway);

  for (const payload of pushNotifications) {
    const event = { target: 'notificationCreated', payload, userIds: [payload.userId] };
    publishAfterCommit(transaction, BusTopic.HUB_EVENT, event);
  }
  transaction.afterCommit(scheduleDelivery);
}
