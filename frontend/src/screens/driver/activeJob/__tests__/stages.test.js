import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { buildConfirmedJob } from '../../../../__tests__/support/builders';
import { renderActiveJob } from '../../../../__tests__/support/renderActiveJob';
import { pressButton } from '../../../../__tests__/support/renderApp';

const job = buildConfirmedJob('en_route');

test('advances at once offline, and marks the stage as waiting to send', async () => {
  const { api } = await renderActiveJob(job);
  api.isReachable = false;

  await pressButton('Passenger picked up');

  expect(await screen.findByText('On board')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

test('does not advance when the phone cannot store the stage', async () => {
  await renderActiveJob(job);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('The disk is full'));

  await pressButton('Passenger picked up');

  expect(await screen.findByText(/couldn’t be saved on your phone/)).toBeOnTheScreen();
  expect(screen.queryByText('On board')).not.toBeOnTheScreen();
});

test('records a stage without location permission, and shows its flag', async () => {
  await renderActiveJob(job, { permissions: { location: 'denied' } });

  await pressButton('Passenger picked up');

  expect(await screen.findByText('Location mismatch · no location recorded')).toBeOnTheScreen();
});

test('starts the waiting timer offline', async () => {
  const { api } = await renderActiveJob(job);
  api.isReachable = false;

  await pressButton('I’m at the pickup');

  expect(await screen.findByText('Waiting since 09:40')).toBeOnTheScreen();
});

test('removes a rejected stage when the driver dismisses it', async () => {
  const { backend } = await renderActiveJob(job);
  backend.changeJob(job.id, { status: 'cancelled' });
  await pressButton('Passenger picked up');
  await screen.findByText('Cancelled');

  await pressButton('Dismiss');

  await waitFor(() => expect(screen.queryByText('An update wasn’t accepted')).not.toBeOnTheScreen());
});

test.each([
  ['en_route', { lat: job.pickupLat, lng: job.pickupLng }],
  ['picked_up', { lat: job.dropoffLat, lng: job.dropoffLng }],
])('navigates to the next stop in status %s', async (status, expectedPoint) => {
  const { adapters } = await renderActiveJob(buildConfirmedJob(status));

  await pressButton('Open navigation');

  expect(adapters.system.calls).toEqual([{ name: 'openNavigation', value: expectedPoint }]);
});

test.each([
  [/Passenger · \+44/, 'tel:+447911123456'],
  [/Posted this job · \+356/, 'tel:+35621000100'],
])('calls the contact %s', async (contactName, expectedUrl) => {
  const poster = { ...job.poster, phone: '+35621000100' };
  const { adapters } = await renderActiveJob({ ...job, passengerPhone: '+447911123456', poster });
  await pressButton('Call');

  await pressButton(contactName);

  expect(adapters.system.calls).toEqual([{ name: 'openUrl', value: expectedUrl }]);
});
