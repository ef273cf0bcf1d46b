import { toEpochMs } from '@kerbline/domain';
import { pressButton } from '@kerbline/frontend/src/__tests__/support/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { createAcceptanceContext, createTakenJob, launchApp, setAirplaneMode } from './support';

const context = createAcceptanceContext();

describe('8. with the passenger on board', () => {
  let job;

  beforeEach(async () => {
    job = await createTakenJob(context, ['arriving', 'en_route', 'picked_up']);
    await launchApp(context, { user: context.driver, link: `jobs/${job.id}` });
  });

  async function completeWithPhoto() {
    for (const name of ['Take photo', 'Shutter', 'Use photo', 'Passenger dropped off']) {
      await pressButton(name);
    }
    await screen.findByText('Job completed');
  }

  test('the drop-off is blocked without a photo', async () => {
    expect(await screen.findByRole('button', { name: 'Passenger dropped off' })).toBeDisabled();
  });

  test('a drop-off with a photo completes the job', async () => {
    await completeWithPhoto();

    expect((await context.backend.fetchJob(context.agency, job)).status).toBe('completed');
  });

  test('the agency sees the drop-off photo', async () => {
    await completeWithPhoto();

    await launchApp(context, { user: context.agency, link: `jobs/${job.id}` });

    const image = await screen.findByTestId('evidence-image');
    expect(image.props.source.uri).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  });
});

test('9. a stage that is tapped offline syncs with its original time', async () => {
  const { backend, agency, driver, now } = context;
  const job = await createTakenJob(context, ['arriving', 'en_route']);
  const adapters = await launchApp(context, { user: driver, link: `jobs/${job.id}` });
  await screen.findByRole('button', { name: 'Passenger picked up' });
  await setAirplaneMode(adapters, true);
  await pressButton('Passenger picked up');
  await screen.findByText('Waiting to send');
  await backend.setClock(job.pickupAt);

  await setAirplaneMode(adapters, false);

  await waitFor(async () => expect((await backend.fetchJob(agency, job)).status).toBe('picked_up'));
  const { at, receivedAt } = (await backend.fetchJob(agency, job)).events.at(-1);
  const hoursSinceStart = [at, receivedAt].map((instant) => Math.round(Math.abs(toEpochMs(instant) - now) / 3_600_000));
  expect(hoursSinceStart).toEqual([0, 3]);
});
