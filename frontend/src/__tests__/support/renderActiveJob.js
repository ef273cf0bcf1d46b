import { screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../../../../dev/fakes/adapters';
import { buildDriver } from './builders';
import { createFakeJobBackend } from './fakeJobBackend';
import { pressButton, renderApp } from './renderApp';

/**
 * Opens `job` in the whole App as its driver. `permissions` maps an adapter's name to its permission status.
 * Returns the result of renderApp with `backend`, and `changeJob(changes)` for a change by the poster or the monitor.
 */
export async function renderActiveJob(job, { otherJobs = [], permissions = {}, routes, ...appOptions } = {}) {
  const backend = createFakeJobBackend(job, ...otherJobs);
  const adapters = createFakeAdapters();
  Object.entries(permissions).forEach(([adapterName, status]) => adapters[adapterName].setPermission(status));
  const app = await renderApp({
    user: buildDriver(),
    link: `jobs/${job.id}`,
    routes: { ...backend.routes, ...routes },
    adapters,
    ...appOptions,
  });
  await screen.findByRole('button', { name: 'Open navigation' });

  function changeJob(changes) {
    const { id: jobId, version } = backend.changeJob(job.id, changes);
    return app.hub.emitEvent('jobChanged', { jobId, version, job: null, isParticipant: true });
  }

  return { ...app, backend, changeJob };
}

export async function takePhoto() {
  await pressButton('Take photo');
  await pressButton('Shutter');
  await pressButton('Use photo');
  await screen.findByText('1 added');
}
