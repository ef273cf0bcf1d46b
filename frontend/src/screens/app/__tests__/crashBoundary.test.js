import { screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../../../../../dev/fakes/adapters';
import { buildDriver, buildJob, buildPage } from '../../../__tests__/support/builders';
import { pressButton, renderApp } from '../../../__tests__/support/renderApp';

async function renderCrashedApp() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const adapters = { ...createFakeAdapters(), crashReporter: { recordError: jest.fn() } };
  const app = await renderApp({
    user: buildDriver(),
    adapters,
    routes: { 'GET /pool': buildPage([buildJob({ tz: 'Invalid/Zone' })]) },
  });
  await screen.findByText('Something went wrong');
  return app;
}

test('reports a render error', async () => {
  const { adapters } = await renderCrashedApp();

  expect(adapters.crashReporter.recordError.mock.calls[0][0].message).toMatch(/Invalid\/Zone/);
});

test('restarts without the data that caused the crash', async () => {
  const { api } = await renderCrashedApp();
  api.routes['GET /pool'] = buildPage([]);

  await pressButton('Restart');

  expect(await screen.findByText('No open jobs right now')).toBeOnTheScreen();
});
