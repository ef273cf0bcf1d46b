import { Linking } from 'react-native';

const RESET_PASSWORD_LINK = { ResetPassword: 'reset-password' };
const SIGNED_OUT_CONFIG = { initialRouteName: 'SignIn', screens: { SignIn: '', ...RESET_PASSWORD_LINK } };
const SIGNED_IN_CONFIG = {
  initialRouteName: 'Tabs',
  screens: { Tabs: '', Job: 'jobs/:jobId', ...RESET_PASSWORD_LINK },
};

/** Returns the `signedOut` and `signedIn` linking options for one run of the app. */
export function createLinkingOptions() {
  let isLaunchUrlConsumed = false;

  // The navigator remounts on each sign-in and sign-out, and would open the link that launched the app again.
  async function getInitialURL() {
    if (isLaunchUrlConsumed) {
      return null;
    }
    isLaunchUrlConsumed = true;
    return Linking.getInitialURL();
  }

  const sharedOptions = { prefixes: ['kerbline://'], getInitialURL };
  return {
    signedOut: { ...sharedOptions, config: SIGNED_OUT_CONFIG },
    signedIn: { ...sharedOptions, config: SIGNED_IN_CONFIG },
  };
}
