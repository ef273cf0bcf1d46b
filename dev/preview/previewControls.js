import { addMinutes } from '@kerbline/domain';
import { buildRouteLine } from '@kerbline/frontend/src/components/map';
import { fetchJob } from '@kerbline/frontend/src/services/jobApi';
import { synchronizeClock } from '@kerbline/frontend/src/services/serverClock';
import { createDemoSession, fetchBackendState, setBackendClock } from './devApi';
import { createPhoneSettings } from './phoneSettings';

/** Returns what the preview panel and the browser tests call as `window.previewControls`. */
export function createPreviewControls(adapters, restartApp) {
  const phoneSettings = createPhoneSettings(adapters);

  async function signIn(email) {
    await adapters.tokenStore.writeSession(await createDemoSession(email));
    await adapters.localNotifications.cancelAll();
    window.history.replaceState(null, '', '/');
    restartApp();
  }

  async function setClock(isoTime) {
    await setBackendClock(isoTime);
    synchronizeClock(isoTime);
  }

  async function advanceClock(minutes) {
    const { now } = await fetchBackendState();
    await setClock(addMinutes(now, minutes).toISOString());
  }

  /** `progress` runs from 0 at the pickup to 1 at the drop-off. */
  async function moveAlongRoute(jobId, progress) {
    const { points } = buildRouteLine(await fetchJob(jobId));
    await phoneSettings.setPosition(points[Math.round(progress * (points.length - 1))]);
  }

  return {
    ...phoneSettings,
    signIn,
    setClock,
    advanceClock,
    moveAlongRoute,
    listNotifications: adapters.localNotifications.listShown,
    tapNotification: adapters.localNotifications.tapNotification,
    listSystemCalls: () => [...adapters.system.calls],
  };
}
