import { instantSchema, NotificationChannel } from '@kerbline/domain';
import { z } from 'zod';
import { countRows } from '../database/countRows.js';
import { createSortKey, fetchPage } from '../database/pagination.js';

const INBOX_SORT_KEYS = [
  createSortKey('notifications.sentAt', instantSchema),
  createSortKey('notifications.sequence', z.int()),
];

function filterInbox(query, userId) {
  return query.where('userId', '=', userId).where('channel', '=', NotificationChannel.PUSH);
}

export function parseNotificationRow(row) {
  return { ...row, details: JSON.parse(row.details) };
}

/** A notification enters the delivery queue only if `needsDelivery(notification)` is true. */
export async function insertNotifications(database, notifications, needsDelivery) {
  const rows = notifications.map((notification) => ({
    ...notification,
    details: JSON.stringify(notification.details),
    nextAttemptAt: needsDelivery(notification) ? notification.sentAt : null,
  }));
  await database.insertInto('notifications').values(rows).execute();
}

export async function fetchInboxPage(database, userId, page) {
  const inboxQuery = filterInbox(database.selectFrom('notifications'), userId);
  const [{ items, nextCursor }, unreadCount] = await Promise.all([
    fetchPage(inboxQuery.selectAll(), INBOX_SORT_KEYS, { ...page, order: 'desc' }),
    countRows(inboxQuery.where('readAt', 'is', null)),
  ]);
  return { items: items.map(parseNotificationRow), nextCursor, unreadCount };
}

/** Without `ids`, marks all notifications of the user. */
export async function markNotificationsRead(database, { userId, ids, readAt }) {
  if (ids?.length === 0) {
    return;
  }
  await filterInbox(database.updateTable('notifications'), userId)
    .set({ readAt })
    .where('readAt', 'is', null)
    .$if(Boolean(ids), (query) => query.where('id', 'in', ids))
    .execute();
}

export async function endDeliveryAttempts(database, ids) {
  if (ids.length > 0) {
    await database.updateTable('notifications').set({ nextAttemptAt: null }).where('id', 'in', ids).execute();
  }
}

export function listWhatsappRecipients(database, userIds) {
  return database
    .selectFrom('users')
    .select(['id', 'phone', 'language'])
    .where('id', 'in', userIds)
    .where('whatsappOptIn', '=', true)
    .execute();
}
