import { getSafeAreaInsets, REFERENCE_VIEWPORT, SMALL_VIEWPORT } from '../support/browser.js';
import { waitUntilIdle } from '../support/waitUntilIdle.js';

const LIGHT_VARIANT = { colorScheme: 'light', viewport: REFERENCE_VIEWPORT, language: 'device', fontScale: 1 };

/** The phones on which each state is captured. Scenarios are written for `light`. */
export const VARIANTS = {
  light: LIGHT_VARIANT,
  dark: { ...LIGHT_VARIANT, colorScheme: 'dark' },
  'large-turkish': { ...LIGHT_VARIANT, viewport: { width: 430, height: 932 }, language: 'tr' },
  medium: { ...LIGHT_VARIANT, viewport: { width: 360, height: 780 } },
  'small-turkish': { ...LIGHT_VARIANT, viewport: SMALL_VIEWPORT, language: 'tr' },
  'small-turkish-130': { ...LIGHT_VARIANT, viewport: SMALL_VIEWPORT, language: 'tr', fontScale: 1.3 },
  'small-130': { ...LIGHT_VARIANT, viewport: SMALL_VIEWPORT, fontScale: 1.3 },
};

/** Changes the phone under the running app, which keeps its state. */
export async function applyVariant(phone, { colorScheme, viewport, language, fontScale }) {
  const { page } = phone;
  await Promise.all([
    page.emulateMedia({ colorScheme }),
    page.setViewportSize(viewport),
    page.devtoolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: getSafeAreaInsets(viewport) }),
    phone.setLanguage(language),
    phone.setFontScale(fontScale),
  ]);
  // react-native-safe-area-context reads the insets at the end of a CSS transition.
  await page.waitForFunction(() => !document.getAnimations().some((animation) => animation instanceof CSSTransition));
  await waitUntilIdle(page);
}
