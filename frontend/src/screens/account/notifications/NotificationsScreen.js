import { NotificationKind } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import {
  Button,
  ConnectivityBanner,
  EmptyState,
  ErrorState,
  IconButton,
  ListCardSegment,
  ListSkeleton,
  NavigationHeader,
  PaginationFooter,
  Screen,
  SectionHeader,
  useScrollProps,
} from '../../../components/ui';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useMarkNotificationsRead, useNotifications, useUnreadCount } from '../../../hooks/useNotifications';
import { useServerNow } from '../../../hooks/useServerNow';
import { showErrorToast } from '../../../services/toasts';
import { SPACING } from '../../../theme';
import { NotificationItem } from './NotificationItem';
import { buildNotificationSections } from './notificationSections';

/** `notifications` is sorted newest first. */
function findLatestReminder(notifications, jobId) {
  return notifications.find((item) => item.kind === NotificationKind.CONFIRM_REMINDER && item.jobId === jobId);
}

function EmptyInbox({ query }) {
  const { t } = useTranslation();
  if (query.items) {
    return <EmptyState icon="notifications-outline" title={t('inbox.emptyTitle')} message={t('inbox.emptyMessage')} />;
  }
  return query.isFetched ? <ErrorState onRetry={query.refetch} /> : <ListSkeleton />;
}

function MarkAllReadButton() {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const markRead = useMarkNotificationsRead();
  const buttonProps = {
    label: t('inbox.markAllRead'),
    onPress: () => markRead.mutate(undefined, { onError: (error) => showErrorToast(error) }),
  };

  return isNarrow ? (
    <IconButton icon="checkmark-done" color="primaryText" disabled={markRead.isPending} {...buttonProps} />
  ) : (
    <Button variant="link" isBusy={markRead.isPending} {...buttonProps} />
  );
}

/** The inbox: the agency's tab "Inbox", and the driver's route "Notifications". */
export function NotificationsScreen({ route }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const query = useNotifications();
  const unreadCount = useUnreadCount();
  const scrollProps = useScrollProps({ onRefresh: query.refetch, gap: 0 });

  const header = (
    <NavigationHeader variant={route.name === 'Inbox' ? 'tab' : 'back'} title={t('tabs.Inbox')}>
      {unreadCount > 0 && <MarkAllReadButton />}
    </NavigationHeader>
  );
  return (
    <Screen header={header}>
      <SectionList
        {...scrollProps}
        sections={buildNotificationSections(query.items ?? [], unreadCount, now)}
        keyExtractor={({ id }) => id}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <SectionHeader title={section.title} detail={section.detail} style={styles.sectionHeader} />
        )}
        renderItem={({ item, index, section }) => (
          <ListCardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
            <NotificationItem
              notification={item}
              isLatestReminder={item === findLatestReminder(query.items, item.jobId)}
              now={now}
            />
          </ListCardSegment>
        )}
        ListHeaderComponent={<ConnectivityBanner query={query} />}
        ListHeaderComponentStyle={styles.listHeader}
        ListEmptyComponent={<EmptyInbox query={query} />}
        ListFooterComponent={<PaginationFooter query={query} />}
        onEndReached={query.loadNextPage}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { marginBottom: -SPACING.sm },
  sectionHeader: { marginTop: SPACING.lg, marginBottom: SPACING.sm },
});
