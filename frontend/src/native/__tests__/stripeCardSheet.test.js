import { handleURLCallback, initPaymentSheet, initStripe, presentPaymentSheet } from '@stripe/stripe-react-native';
import { render, waitFor } from '@testing-library/react-native';
import { addEventListener } from 'expo-linking';
import { StripeCardSheet } from '../StripeCardSheet';

jest.mock('@stripe/stripe-react-native', () => ({
  LinkDisplay: { NEVER: 'never' },
  PaymentSheetError: { Canceled: 'Canceled' },
  handleURLCallback: jest.fn(),
  initStripe: jest.fn(),
  initPaymentSheet: jest.fn(async () => ({})),
  presentPaymentSheet: jest.fn(async () => ({})),
}));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(() => ({ remove: jest.fn() })) }));

const PAYMENT = {
  publishableKey: 'publishable-key',
  clientSecret: 'intent-secret',
  customerId: 'customer-1',
  customerSessionClientSecret: 'customer-secret',
};

async function collectResult() {
  const onResult = jest.fn();
  await render(<StripeCardSheet payment={PAYMENT} onResult={onResult} />);
  await waitFor(() => expect(onResult).toHaveBeenCalled());
  return onResult.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test("opens the sheet for the payment's intent and customer", async () => {
  await collectResult();

  expect(initPaymentSheet.mock.lastCall[0]).toMatchObject({
    paymentIntentClientSecret: 'intent-secret',
    customerId: 'customer-1',
    customerSessionClientSecret: 'customer-secret',
  });
});

test.each([
  [{}, 'submitted'],
  [{ error: { code: 'Canceled' } }, 'cancelled'],
  [{ error: { code: 'Failed' } }, 'failed'],
])('reports the response %j as %s', async (response, expectedResult) => {
  presentPaymentSheet.mockResolvedValueOnce(response);

  expect(await collectResult()).toBe(expectedResult);
});

test('fails without presenting a sheet that could not be set up', async () => {
  initPaymentSheet.mockResolvedValueOnce({ error: { code: 'Failed' } });

  expect(await collectResult()).toBe('failed');
  expect(presentPaymentSheet).not.toHaveBeenCalled();
});

test('fails when the SDK cannot start', async () => {
  initStripe.mockRejectedValueOnce(new Error('Invalid publishable key'));

  expect(await collectResult()).toBe('failed');
});

test('presents one sheet although its parent renders again', async () => {
  const { rerender } = await render(<StripeCardSheet payment={PAYMENT} onResult={jest.fn()} />);

  await rerender(<StripeCardSheet payment={{ ...PAYMENT }} onResult={jest.fn()} />);

  expect(presentPaymentSheet).toHaveBeenCalledTimes(1);
});

test("passes a bank's redirect to Stripe", async () => {
  await collectResult();
  const [, handleUrl] = addEventListener.mock.lastCall;

  handleUrl({ url: 'kerbline://stripe-redirect' });

  expect(handleURLCallback).toHaveBeenCalledWith('kerbline://stripe-redirect');
});
