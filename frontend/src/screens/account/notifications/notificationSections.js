import { getLocalDate, groupBy } from '@kerbline/domain';
import { i18n } from '../../../i18n';
import { formatDayHeading, getDeviceTimeZone } from '../../../i18n/format';

/** Returns SectionList sections: the unread notifications, then the read ones by day. */
export function buildNotificationSections(notifications, unreadCount, now) {
  const getDeviceDate = (instant) => getLocalDate(instant, getDeviceTimeZone());
  const today = getDeviceDate(now);
  const unreadSection = {
    key: 'unread',
    title: i18n.t('inbox.new'),
    detail: i18n.t('inbox.unreadCount', { count: unreadCount }),
    data: notifications.filter(({ readAt }) => !readAt),
  };
  const readByDate = groupBy(
    notifications.filter(({ readAt }) => readAt),
    ({ sentAt }) => getDeviceDate(sentAt),
  );
  const readSections = [...readByDate].map(([date, data]) => ({
    key: date,
    title: date === today ? i18n.t('inbox.earlierToday') : formatDayHeading(date, today),
    data,
  }));
  return [unreadSection, ...readSections].filter(({ data }) => data.length > 0);
}
