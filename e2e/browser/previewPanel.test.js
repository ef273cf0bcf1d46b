import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clickButton } from '../support/pageActions.js';
import { preview } from '../support/sharedPreview.js';

const DESKTOP_VIEWPORT = { width: 1400, height: 900 };

test('the panel shows a permission that the app was granted', async (testContext) => {
  const page = await preview.openPage({ viewport: DESKTOP_VIEWPORT });
  testContext.after(() => page.close());
  const appFrame = page.frameLocator('iframe');
  const setting = page.getByRole('radiogroup', { name: 'Notifications' });
  await clickButton(page, /Bastion VIP Travel/);
  await appFrame.getByRole('tab', { name: 'Profile' }).click();
  await setting.getByRole('radio', { name: 'Ask' }).click();

  await clickButton(appFrame, /Push notifications.*Off/);

  await assert.doesNotReject(setting.getByRole('radio', { name: 'Allowed', checked: true }).waitFor());
});
