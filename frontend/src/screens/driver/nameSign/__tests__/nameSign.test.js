import { screen } from '@testing-library/react-native';
import { buildConfirmedJob } from '../../../../__tests__/support/builders';
import { renderActiveJob } from '../../../../__tests__/support/renderActiveJob';
import { pressButton } from '../../../../__tests__/support/renderApp';

async function openNameSign() {
  const app = await renderActiveJob(buildConfirmedJob('en_route'));
  await pressButton('Name sign');
  await screen.findByRole('heading', { name: 'Helen Ashworth' });
  return app;
}

test('keeps the screen awake while the sign is shown', async () => {
  const { adapters } = await openNameSign();

  expect(adapters.system.isScreenKeptAwake()).toBe(true);
});

test('lets the screen sleep after the sign is closed', async () => {
  const { adapters } = await openNameSign();

  await pressButton('Close');

  expect(adapters.system.isScreenKeptAwake()).toBe(false);
});

test('closes the sign when the job is cancelled', async () => {
  const { changeJob } = await openNameSign();

  await changeJob({ status: 'cancelled', passengerName: undefined });

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});
