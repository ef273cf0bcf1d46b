import {
  handleURLCallback,
  initPaymentSheet,
  initStripe,
  LinkDisplay,
  PaymentSheetError,
  presentPaymentSheet,
} from '@stripe/stripe-react-native';
import { addEventListener } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { RADIUS } from '../theme';
import { DARK_COLORS, LIGHT_COLORS } from '../theme/colors';

const APPEARANCE = {
  colors: { light: { primary: LIGHT_COLORS.primary }, dark: { primary: DARK_COLORS.primary } },
  shapes: { borderRadius: RADIUS.input },
};

/** Resolves to the result. Stripe's functions report a failure in `error` and do not reject. */
async function collectCard({ publishableKey, clientSecret, customerId, customerSessionClientSecret }, signal) {
  await initStripe({ publishableKey, urlScheme: 'kerbline' });
  const setup = await initPaymentSheet({
    merchantDisplayName: 'Kerbline',
    paymentIntentClientSecret: clientSecret,
    ...(customerSessionClientSecret && { customerId, customerSessionClientSecret }),
    returnURL: 'kerbline://stripe-redirect',
    link: { display: LinkDisplay.NEVER },
    appearance: APPEARANCE,
  });
  if (setup.error || signal.aborted) {
    return 'failed';
  }
  const { error } = await presentPaymentSheet();
  if (!error) {
    return 'submitted';
  }
  return error.code === PaymentSheetError.Canceled ? 'cancelled' : 'failed';
}

/**
 * Presents Stripe's PaymentSheet for the FeePayment `payment` when it mounts. The sheet handles saved cards, declines
 * and 3-D Secure. `onResult` receives "submitted", "cancelled" or "failed".
 */
export function StripeCardSheet({ payment, onResult }) {
  const startPayment = useEffectEvent((signal) => collectCard(payment, signal).catch(() => 'failed'));
  const reportResult = useEffectEvent(onResult);

  useEffect(() => {
    const controller = new AbortController();
    // A bank's 3-D Secure page returns to the app through returnURL.
    const subscription = addEventListener('url', ({ url }) => handleURLCallback(url));
    startPayment(controller.signal).then((result) => !controller.signal.aborted && reportResult(result));
    return () => {
      controller.abort();
      subscription.remove();
    };
  }, []);

  return null;
}
