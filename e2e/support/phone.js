import { clickButton, clickControl, fillField } from './pageActions.js';
import { waitUntilIdle } from './waitUntilIdle.js';

const PERMISSION_NAMES = ['location', 'camera', 'notifications'];
const QORMI = { lat: 35.8794, lng: 14.4722 };

/** Returns the actions of a user of the preview in `page`, and the switches of their phone and network. */
export function createPhone(page, apiUrl) {
  function callControl(name, ...values) {
    return page.evaluate((call) => window.previewControls[call.name](...call.values), { name, values });
  }

  /** `user` is null for a signed-out start. */
  function startApp(user, path) {
    return callControl('startApp', user && { token: user.token, userId: user.id }, path);
  }

  async function pressButtons(...names) {
    for (const name of names) {
      await clickButton(page, name);
    }
  }

  async function fillFields(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) {
      await fillField(page, label, text);
    }
  }

  function findText(text) {
    return page.getByText(text).or(page.getByLabel(text)).filter({ visible: true }).first();
  }

  async function waitForText(text) {
    await findText(text).waitFor();
    await waitUntilIdle(page);
  }

  async function scrollToText(text) {
    await waitForText(text);
    await findText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  function interceptRequests(pathPattern, handleRoute) {
    return page.route((url) => url.origin === apiUrl && pathPattern.test(url.pathname), handleRoute);
  }

  async function resetSettings() {
    await startApp(null);
    await page.unrouteAll();
    await callControl('setOffline', false);
    await callControl('setPosition', QORMI);
    await Promise.all(PERMISSION_NAMES.map((name) => callControl('setPermission', name, 'granted')));
  }

  return {
    page,
    startApp,
    openJob: (user, job) => startApp(user, `/jobs/${job.id}`),
    pressButtons,
    fillFields,
    selectTab: (name) => clickControl(page, 'tab', name),
    selectOption: (name) => clickControl(page, 'radio', name),
    closeSheet: () => page.keyboard.press('Escape'),
    findText,
    waitForText,
    scrollToText,
    resetSettings,
    setOffline: (isOffline) => callControl('setOffline', isOffline),
    setPermission: (name, status) => callControl('setPermission', name, status),
    setPosition: (position) => callControl('setPosition', position),
    /** Leaves later reads of the GPS position pending. */
    holdPosition: () => page.evaluate(() => window.previewControls.setPosition(new Promise(() => {}))),
    setLanguage: (language) => callControl('setLanguage', language),
    setFontScale: (fontScale) => callControl('setFontScale', fontScale),
    holdRequests: (pathPattern) =>
      interceptRequests(pathPattern, (route) => page.pendingRequests.delete(route.request())),
    stubRequests: (pathPattern, json) => interceptRequests(pathPattern, (route) => route.fulfill({ json })),
    failRequests: (pathPattern) =>
      interceptRequests(pathPattern, (route) => route.fulfill({ status: 503, json: { code: 'service_unavailable' } })),
  };
}
