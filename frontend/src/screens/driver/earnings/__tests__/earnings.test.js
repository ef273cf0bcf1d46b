import { screen } from '@testing-library/react-native';
import { buildDriver, buildPage, buildTakenJob } from '../../../../__tests__/support/builders';
import { pressButton, pressControl, renderApp } from '../../../../__tests__/support/renderApp';

function buildTotals(overrides) {
  return {
    currency: 'EUR',
    jobCount: 2,
    cardNet: 5000,
    cashGross: 4500,
    cashFees: 1000,
    chargedFees: 4400,
    pendingFees: 0,
    forfeitedFees: 1200,
    refundedFees: 700,
    ...overrides,
  };
}

async function renderEarnings({ jobs = [], ...overrides } = {}) {
  const earnings = {
    week: [],
    month: [buildTotals()],
    allTime: [buildTotals()],
    series: { week: [], month: [], allTime: [] },
    payouts: [],
    ...overrides,
  };
  await renderApp({
    user: buildDriver(),
    routes: { 'GET /me/earnings': earnings, 'GET /me/jobs': buildPage(jobs), 'GET /me/fee-adjustments': buildPage([]) },
  });
  await pressControl('tab', 'Earnings');
}

test('totals net card earnings and gross cash earnings', async () => {
  await renderEarnings();

  expect(await screen.findByText('€95.00')).toBeOnTheScreen();
});

test('shows the totals of the selected period', async () => {
  await renderEarnings({ week: [buildTotals({ cardNet: 2000, cashGross: 1000 })] });

  await pressControl('radio', 'This week');

  expect(await screen.findByText('€30.00')).toBeOnTheScreen();
});

test('shows each currency on its own', async () => {
  const totals = [buildTotals(), buildTotals({ currency: 'GBP', jobCount: 1, cardNet: 7000, cashGross: 1000 })];
  await renderEarnings({ month: totals, allTime: totals });

  await pressControl('radio', 'GBP');

  expect(await screen.findByText('£80.00')).toBeOnTheScreen();
});

test.each([
  ['card', /€50\.00.*after €15\.00 fee/],
  ['cash', /€65\.00.*before €15\.00 fee/],
])('lists a %s job as %s', async (paymentMethod, expectedName) => {
  await renderEarnings({ jobs: [buildTakenJob({ status: 'completed', paymentMethod })] });

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('describes the chart for screen readers', async () => {
  await renderEarnings({
    series: { week: [], month: [{ currency: 'EUR', date: '2027-01-08', amount: 9500 }], allTime: [] },
  });

  expect(await screen.findByLabelText('Earnings chart. 8: €95')).toBeOnTheScreen();
});

test('shows the amount that awaits payout', async () => {
  await renderEarnings({ payouts: [{ currency: 'EUR', awaitingAmount: 6500, paidAmount: 0 }] });

  expect(await screen.findByText('€65.00 awaiting payout')).toBeOnTheScreen();
});

test('subtracts refunds from charges in the fee statement', async () => {
  await renderEarnings();

  await pressButton(/Fees on your card/);

  expect(await screen.findByText('€37.00')).toBeOnTheScreen();
});

test('links to the fees when all of them belong to another period', async () => {
  await renderEarnings({ month: [] });

  expect(await screen.findByRole('button', { name: /Fees on your card/ })).toBeOnTheScreen();
});
