// `npm run test:browser` runs its files in one process, so that they share this preview.
import { after } from 'node:test';
import { createPhone } from './phone.js';
import { startPreview } from './preview.js';

export const preview = await startPreview();

after(() => preview.stop());

/** Opens the signed-out app until the test ends. Takes the options of openPhonePage. */
export async function openPhone(testContext, pageOptions) {
  const page = await preview.openPage(pageOptions);
  testContext.after(() => page.close());
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  return createPhone(page, preview.backend.apiUrl);
}
