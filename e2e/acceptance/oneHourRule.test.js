import { subtractMinutes } from '@kerbline/domain';
import { pressButton, pressControl } from '@kerbline/frontend/src/__tests__/support/renderApp';
import { screen } from '@testing-library/react-native';
import { createAcceptanceContext, createTakenJob, launchApp, openCardSheet } from './support';

const context = createAcceptanceContext();

function runMonitorBeforePickup(job, minutes) {
  return context.backend.setClock(subtractMinutes(job.pickupAt, minutes));
}

describe('5. after an unconfirmed job passes its deadline', () => {
  let job;

  beforeEach(async () => {
    job = await createTakenJob(context);
    await runMonitorBeforePickup(job, 61);
    await launchApp(context, { user: context.driver });
    await screen.findByText('No open jobs right now');
    await runMonitorBeforePickup(job, 59);
  });

  test('it is in the pool again', async () => {
    expect(await screen.findByRole('button', { name: /Urgent.*Malta Airport/ })).toBeOnTheScreen();
  });

  test('its last event is released_auto', async () => {
    const { events } = await context.backend.fetchJob(context.agency, job);

    expect(events.at(-1).type).toBe('released_auto');
  });

  test('the driver gets a push', async () => {
    const { push } = await context.backend.fetchGatewayLog();

    expect(push).toContainEqual({ userId: context.driver.id, kind: 'released', jobId: job.id });
  });

  test('another driver takes it in its last hour, which confirms it', async () => {
    await launchApp(context, { user: await context.backend.registerDriver() });
    await openCardSheet();

    await pressButton('Pay with Visa 4242');

    expect(await screen.findByRole('button', { name: 'En route' })).toBeOnTheScreen();
  });
});

test('6. a job that is confirmed in time is not released', async () => {
  const job = await createTakenJob(context);
  await launchApp(context, { user: context.driver });
  await pressButton(/YOUR NEXT JOB/);
  await pressButton('I’m arriving');
  await screen.findByRole('button', { name: 'En route' });

  await runMonitorBeforePickup(job, 59);

  expect(await context.backend.fetchJob(context.agency, job)).toMatchObject({
    status: 'arriving',
    arrivalConfirmedAt: expect.any(String),
    releaseCount: 0,
  });
});

test('7. a driver who opted in gets a WhatsApp reminder 90 minutes before pickup', async () => {
  const job = await createTakenJob(context);
  await launchApp(context, { user: context.driver });
  await pressControl('tab', 'Profile');
  await pressControl('switch', 'WhatsApp reminders');
  await screen.findByRole('switch', { checked: true });

  await runMonitorBeforePickup(job, 90);

  const { whatsapp } = await context.backend.fetchGatewayLog();
  expect(whatsapp).toEqual([{ phone: context.driver.phone, kind: 'confirm_reminder', jobId: job.id }]);
});
