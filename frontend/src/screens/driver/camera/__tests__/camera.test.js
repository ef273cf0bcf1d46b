import { screen, waitFor } from '@testing-library/react-native';
import { buildConfirmedJob, NOW } from '../../../../__tests__/support/builders';
import { renderActiveJob, takePhoto } from '../../../../__tests__/support/renderActiveJob';
import { pressButton } from '../../../../__tests__/support/renderApp';

const job = buildConfirmedJob('picked_up');

const getDropoffButton = () => screen.getByRole('button', { name: 'Passenger dropped off' });

test('unlocks the drop-off with a photo', async () => {
  await renderActiveJob(job);

  await takePhoto();

  expect(getDropoffButton()).toBeEnabled();
});

test('locks the drop-off again when its only photo is removed', async () => {
  await renderActiveJob(job);
  await takePhoto();

  await pressButton('Remove photo 1');

  await screen.findByText('Take a photo to unlock drop-off.');
  expect(getDropoffButton()).toBeDisabled();
});

test('keeps only the second photo after a retake', async () => {
  await renderActiveJob(job);
  await pressButton('Take photo');
  await pressButton('Shutter');

  await pressButton('Retake');
  await pressButton('Shutter');
  await pressButton('Use photo');

  expect(await screen.findByText('1 added')).toBeOnTheScreen();
});

test('opens the viewfinder after the driver allows the camera', async () => {
  await renderActiveJob(job, { permissions: { camera: 'undetermined' } });
  await pressButton('Take photo');

  await pressButton('Allow camera');

  expect(await screen.findByRole('button', { name: 'Shutter' })).toBeOnTheScreen();
});

test('shows how to enable a denied camera', async () => {
  await renderActiveJob(job, { permissions: { camera: 'denied' } });

  await pressButton('Take photo');

  expect(await screen.findByText('Drop-off stays blocked until you take a photo.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('warns in the viewfinder when the driver is away from the drop-off', async () => {
  await renderActiveJob(job);

  await pressButton('Take photo');

  expect(await screen.findByText(/^5.1 km from drop-off/)).toBeOnTheScreen();
});

test('keeps the photo on screen when it cannot be saved', async () => {
  const { adapters } = await renderActiveJob(job);
  adapters.photoStore.savePhoto = () => Promise.reject(new Error('The disk is full'));
  await pressButton('Take photo');
  await pressButton('Shutter');

  await pressButton('Use photo');

  expect(await screen.findByText(/couldn’t be saved on your phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('The photo you took')).toBeOnTheScreen();
});

test("offers no further photo at the backend's limit", async () => {
  const evidence = Array.from({ length: 19 }, (_, index) => ({ id: `photo-${index}`, takenAt: NOW }));
  await renderActiveJob({ ...job, evidence });

  await takePhoto();

  expect(screen.queryByRole('button', { name: 'Add photo' })).not.toBeOnTheScreen();
});

test('sends a drop-off photo whose job was cancelled before the drop-off was tapped', async () => {
  const { backend, changeJob } = await renderActiveJob(job);
  await takePhoto();

  await changeJob({ status: 'cancelled' });

  await waitFor(() => expect(backend.getJob(job.id).evidence).toHaveLength(1));
});
