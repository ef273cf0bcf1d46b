import { addMinutes } from '@kerbline/domain';
import { buildRouteLine } from '@kerbline/frontend/src/components/map';
import { saveLanguagePreference } from '@kerbline/frontend/src/hooks/useLanguage';
import { fetchJob } from '@kerbline/frontend/src/services/jobApi';
import { synchronizeClock } from '@kerbline/frontend/src/services/serverClock';
import { createDemoSession, fetchBackendState, setBackendClock } from './devApi';
import { createPhoneSettings } from './phoneSettings';

/** Returns what the preview panel and the browser tests call as `window.previewControls`. */
export function createPreviewControls(adapters, restartApp) {
  const phoneSettings = createPhoneSettings(adapters);

  /** Starts the app at `path` without a page load. `session` is `{ token, userId }`, or null to start signed out. */
  async function startApp(session, path = '/') {
    await adapters.tokenStore.writeSession(session);
    await adapters.localNotifications.cancelAll();
    window.history.replaceState(null, '', path);
    restartApp();
  }

  async function advanceClock(minutes) {
    const { now } = await fetchBackendState();
    const isoTime = addMinutes(now, minutes).toISOString();
    await setBackendClock(isoTime);
    synchronizeClock(isoTime);
  }

  /** `progress` runs from 0 at the pickup to 1 at the drop-off. */
  async function moveAlongRoute(jobId, progress) {
    const { points } = buildRouteLine(await fetchJob(jobId));
    await phoneSettings.setPosition(points[Math.round(progress * (points.length - 1))]);
  }

  return {
    ...phoneSettings,
    startApp,
    signIn: async (email) => startApp(await createDemoSession(email)),
    setLanguage: saveLanguagePreference,
    advanceClock,
    moveAlongRoute,
    listNotifications: adapters.localNotifications.listShown,
    tapNotification: adapters.localNotifications.tapNotification,
    listSystemCalls: () => [...adapters.system.calls],
  };
}
