import { createStore } from '@kerbline/frontend/src/services/createStore';
import { createFakePermission } from './fakePermission';

export function createFakeLocalNotifications() {
  const scheduledById = new Map();
  const tappedJobIdStore = createStore(null);
  let shownNotifications = [];

  return {
    ...createFakePermission(),
    tappedJobIdStore,
    showNotification: async (notification) => shownNotifications.push(notification),
    scheduleNotification: async (notification) => scheduledById.set(notification.id, notification),
    listScheduledIds: async () => [...scheduledById.keys()],
    cancelScheduled: async (id) => scheduledById.delete(id),
    async cancelAll() {
      scheduledById.clear();
      shownNotifications = [];
    },

    listScheduled: () => [...scheduledById.values()],
    listShown: () => [...shownNotifications],
    /** Does what the system does when its clock reaches `epochMs`. */
    showDueNotifications(epochMs) {
      for (const notification of scheduledById.values()) {
        if (notification.timestamp <= epochMs) {
          scheduledById.delete(notification.id);
          shownNotifications.push(notification);
        }
      }
    },
    tapNotification({ id, jobId }) {
      shownNotifications = shownNotifications.filter((notification) => notification.id !== id);
      tappedJobIdStore.setValue(jobId);
    },
  };
}
