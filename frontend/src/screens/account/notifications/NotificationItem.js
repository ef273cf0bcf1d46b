import { getLocalDate, getLocalTime, NotificationKind } from '@kerbline/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Column, IconTile, Row, Touchable, Typography } from '../../../components/ui';
import { useMarkNotificationsRead } from '../../../hooks/useNotifications';
import { formatDate, getDeviceTimeZone } from '../../../i18n/format';
import { formatNotification } from '../../../i18n/formatNotification';
import { SPACING } from '../../../theme';
import { ReminderAction } from './ReminderAction';

const TILES_BY_KIND = {
  [NotificationKind.NEW_JOB]: { icon: 'flash-outline', tone: 'primary' },
  [NotificationKind.ASSIGNED]: { icon: 'checkmark-circle-outline', tone: 'success' },
  [NotificationKind.CHANGED]: { icon: 'create-outline', tone: 'primary' },
  [NotificationKind.CONFIRM_REMINDER]: { icon: 'alarm-outline', tone: 'warning' },
  [NotificationKind.RELEASED]: { icon: 'arrow-undo-outline', tone: 'warning' },
  [NotificationKind.CANCELLED]: { icon: 'close-circle-outline', tone: 'danger' },
  [NotificationKind.PROBLEM]: { icon: 'warning-outline', tone: 'danger' },
  [NotificationKind.AT_RISK]: { icon: 'alert-circle-outline', tone: 'warning' },
};

/** Unread notifications are not grouped by day, so an older one shows its date. */
function formatSentAt({ sentAt, readAt }, now) {
  const timeZone = getDeviceTimeZone();
  const sentDate = getLocalDate(sentAt, timeZone);
  return readAt || sentDate === getLocalDate(now, timeZone)
    ? getLocalTime(sentAt, timeZone)
    : formatDate(sentDate, 'D MMM');
}

export function NotificationItem({ notification, isLatestReminder, now }) {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkNotificationsRead();
  const { id, kind, jobId, readAt } = notification;
  const { title, message } = formatNotification(notification, now);
  const { icon, tone } = TILES_BY_KIND[kind];

  function openJob() {
    if (!readAt) {
      markRead([id]);
    }
    navigation.navigate('Job', { jobId });
  }

  return (
    <>
      <Touchable style={styles.item} onPress={openJob}>
        <IconTile icon={icon} tone={readAt ? 'neutral' : tone} />
        <Column isFlexible>
          <Row align="baseline">
            <Typography variant={readAt ? 'bodyMedium' : 'bodySemibold'} style={styles.title}>
              {title}
            </Typography>
            <Typography variant="small" color="textSecondary">
              {formatSentAt(notification, now)}
            </Typography>
          </Row>
          <Typography variant="small" color="textSecondary">
            {message}
          </Typography>
        </Column>
      </Touchable>
      {isLatestReminder && <ReminderAction jobId={jobId} now={now} style={styles.action} />}
    </>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: 14, padding: SPACING.lg },
  title: { flex: 1 },
  action: { marginLeft: 70, marginRight: SPACING.lg, marginTop: -SPACING.xs, marginBottom: SPACING.lg },
});
