import { MINUTES_PER_DAY } from '@kerbline/domain';
import { pressButton, pressControl } from '@kerbline/frontend/src/__tests__/support/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { createAcceptanceContext, launchApp, openCardSheet, postJob } from './support';

const POOL_UPDATE_LIMIT_MS = 5000;

const context = createAcceptanceContext();

test('1. a posted job appears in the pool with its distance, passengers and earnings', async () => {
  await launchApp(context, { user: context.driver });
  await screen.findByText('No open jobs right now');

  await postJob(context, MINUTES_PER_DAY);

  const card = await screen.findByRole('button', { name: /Malta Airport/ }, { timeout: POOL_UPDATE_LIMIT_MS });
  expect(card).toHaveTextContent(/€65\.00.*10\.5 km approx\. · 3 passengers/);
});

describe('2. after a driver pays the fee with a test card', () => {
  let job;

  beforeEach(async () => {
    job = await postJob(context, 300);
    await launchApp(context, { user: context.driver });
    await openCardSheet();
    await pressButton('Pay with Visa 4242');
    await screen.findByRole('button', { name: 'I’m arriving' });
  });

  test('the job is taken', async () => {
    expect(await context.backend.fetchJob(context.agency, job)).toMatchObject({
      status: 'taken',
      driverId: context.driver.id,
    });
  });

  test('the job is in the Calendar', async () => {
    await pressButton('Back');

    await pressControl('tab', 'Calendar');

    expect(
      await screen.findByRole('button', { name: /14:00.*Malta Airport to St Julian's.*Not confirmed/ }),
    ).toBeOnTheScreen();
  });

  test("the agency sees the driver's name", async () => {
    await launchApp(context, { user: context.agency });

    await pressControl('tab', '1 Assigned');

    expect(await screen.findByText('Luke Borg')).toBeOnTheScreen();
  });
});

test('3. a declined card shows an error toast and leaves the job open', async () => {
  const job = await postJob(context, 300);
  await launchApp(context, { user: context.driver });
  await openCardSheet();

  await pressButton('Pay with declined card 0002');

  expect(await screen.findByText('Your card was declined. Try another card.')).toBeOnTheScreen();
  expect((await context.backend.fetchJob(context.agency, job)).status).toBe('open');
});

test('4. the driver who pays second is refunded and sees "Job already taken"', async () => {
  const { backend, agency, driver } = context;
  const job = await postJob(context, 300);
  const otherDriver = await backend.registerDriver();
  await launchApp(context, { user: driver });
  await openCardSheet();
  await screen.findByText('Test card');
  await backend.takeJob(otherDriver, job);

  await pressButton('Pay with Visa 4242');

  expect(await screen.findByText('Job already taken')).toBeOnTheScreen();
  expect((await backend.fetchJob(agency, job)).driverId).toBe(otherDriver.id);
  await waitFor(async () => {
    const { charges, refunds } = await backend.fetchGatewayLog();
    expect(refunds).toEqual([charges.at(-1)]);
  });
});
