import { isUnderway } from '@kerbline/domain';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../context/AdaptersContext';
import { useSession } from '../context/SessionContext';
import { saveTrackedJobIds } from '../offline/locationSharing';
import { createStore } from '../services/createStore';
import { createTaskQueue } from '../services/createTaskQueue';
import { PermissionStatus } from '../services/permissionStatus';
import { useOnForeground } from './useOnForeground';
import { usePermission } from './usePermission';

const isSharingStore = createStore(false);
const runInOrder = createTaskQueue();

export function useIsSharingLocation() {
  return useSyncExternalStore(isSharingStore.subscribe, isSharingStore.getValue);
}

/** Runs the location task while one of the driver's `jobs` is underway. `jobs` is undefined while it is unknown. */
export function useLocationSharing(jobs) {
  const { t } = useTranslation();
  const { location, tokenStore } = useAdapters();
  const { userId } = useSession().session;
  const { status } = usePermission(location);
  const jobIds = jobs?.filter(isUnderway).map(({ id }) => id);
  const jobIdsKey = jobIds?.join();

  async function applyTracking() {
    const shouldShare = jobIds.length > 0 && status === PermissionStatus.GRANTED;
    await saveTrackedJobIds(userId, jobIds);
    await (shouldShare
      ? location.startTracking({ title: t('activeJob.trackingTitle'), message: t('activeJob.trackingMessage') })
      : location.stopTracking());
    isSharingStore.setValue(shouldShare);
  }

  function updateTracking() {
    if (jobIds && status) {
      runInOrder(applyTracking).catch(() => isSharingStore.setValue(false));
    }
  }

  // Android refuses to start the task from the background, so each return to the foreground tries again.
  useOnForeground(updateTracking);
  const handleChange = useEffectEvent(updateTracking);
  useEffect(() => handleChange(), [jobIdsKey, status]);

  useEffect(() => {
    // Android also unmounts the app when it destroys the activity. The task must outlive that, but not the session.
    return () => {
      runInOrder(async () => {
        if ((await tokenStore.readSession())?.userId !== userId) {
          await location.stopTracking();
        }
      });
    };
  }, [location, tokenStore, userId]);
}
