import { useNavigation } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../context/AdaptersContext';
import { addHubListener } from '../services/hubConnection';
import { showServerNotification, synchronizeReminders } from '../services/localReminders';
import { PermissionStatus } from '../services/permissionStatus';
import { clockOffsetStore } from '../services/serverClock';
import { usePermission } from './usePermission';

function useAreNotificationsAllowed() {
  return usePermission(useAdapters().localNotifications).status === PermissionStatus.GRANTED;
}

/** Keeps the confirmation reminders of the driver's `jobs` scheduled. `jobs` is undefined while it is unknown. */
export function useLocalReminders(jobs) {
  const { i18n } = useTranslation();
  const { localNotifications, exactAlarms, crashReporter } = useAdapters();
  const isAllowed = useAreNotificationsAllowed();
  const exactAlarmStatus = usePermission(exactAlarms).status;
  const clockOffsetMs = useSyncExternalStore(clockOffsetStore.subscribe, clockOffsetStore.getValue);

  useEffect(() => {
    if (jobs && isAllowed) {
      synchronizeReminders(localNotifications, jobs).catch(crashReporter.recordError);
    }
  }, [localNotifications, crashReporter, jobs, isAllowed, exactAlarmStatus, clockOffsetMs, i18n.language]);
}

/** Shows each notification of the hub as a system notification. */
export function useNotificationDisplay() {
  const { localNotifications, crashReporter } = useAdapters();
  const isAllowed = useAreNotificationsAllowed();

  useEffect(() => {
    if (!isAllowed) {
      return undefined;
    }
    return addHubListener('notificationCreated', (notification) =>
      showServerNotification(localNotifications, notification).catch(crashReporter.recordError),
    );
  }, [localNotifications, crashReporter, isAllowed]);
}

/** Opens the job of a tapped notification. The adapter holds a tap that started the app until this hook mounts. */
export function useNotificationTaps() {
  const navigation = useNavigation();
  const { tappedJobIdStore } = useAdapters().localNotifications;
  const jobId = useSyncExternalStore(tappedJobIdStore.subscribe, tappedJobIdStore.getValue);

  useEffect(() => {
    if (jobId) {
      tappedJobIdStore.setValue(null);
      navigation.navigate('Job', { jobId });
    }
  }, [jobId, navigation, tappedJobIdStore]);
}
