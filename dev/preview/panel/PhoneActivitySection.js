import { ListCard, ListItem, SectionHeader } from '@kerbline/frontend/src/components/ui';

const MAX_NOTIFICATION_COUNT = 3;

const DESCRIBERS_BY_CALL = {
  openSettings: () => ({ title: 'Opened the system settings' }),
  openUrl: (url) => ({ title: 'Opened a link', subtitle: url }),
  openNavigation: ({ lat, lng }) => ({ title: 'Started navigation', subtitle: `${lat}, ${lng}` }),
  shareText: (text) => ({ title: 'Opened the share sheet', subtitle: text }),
  copyText: (text) => ({ title: 'Copied', subtitle: text }),
};

/** What a phone would show outside the app: its notifications, and the last app that Kerbline opened. */
export function PhoneActivitySection({ phone: { notifications, systemCalls }, runControl }) {
  const lastCall = systemCalls.at(-1);
  if (notifications.length === 0 && !lastCall) {
    return null;
  }
  return (
    <>
      <SectionHeader title="On the phone" />
      <ListCard>
        {lastCall && <ListItem icon="open-outline" {...DESCRIBERS_BY_CALL[lastCall.name](lastCall.value)} />}
        {notifications
          .slice(-MAX_NOTIFICATION_COUNT)
          .reverse()
          .map((notification) => (
            <ListItem
              key={notification.id}
              icon="notifications-outline"
              title={notification.title}
              subtitle={notification.message}
              onPress={() => runControl('tapNotification', notification)}
            />
          ))}
      </ListCard>
    </>
  );
}
