import { DEMO_PASSWORD } from '@kerbline/dev/seed/demoAccounts.js';
import { createPhone } from '../../support/phone.js';
import { PREVIEW_START_TIME } from '../../support/preview.js';

/** Opens one page of `preview` for any number of scenarios. Resolves to `{ phone, runScenario }`. */
export async function createScenarioRunner({ backend, openPage }, pageOptions) {
  const page = await openPage(pageOptions);
  const phone = createPhone(page, backend.apiUrl);
  const demoDriver = await backend.signIn('luke.borg@example.com', DEMO_PASSWORD);
  const demoAgency = await backend.signIn('lantern.bay@example.com', DEMO_PASSWORD);

  /** Calls `listProblems(stateName)` in each state of `scenario`, and resolves to all problems that it returned. */
  async function runScenario(scenario, listProblems) {
    const problems = [];

    async function captureState(stateName, expectedText) {
      await phone.waitForText(expectedText);
      problems.push(...(await listProblems(stateName)).map((problem) => `${stateName}: ${problem}`));
    }

    await phone.resetSettings();
    await backend.setClock(PREVIEW_START_TIME);
    await page.clock.setSystemTime(PREVIEW_START_TIME);
    await scenario({ phone, backend, demoDriver, demoAgency, captureState });
    return problems;
  }

  return { phone, runScenario };
}
