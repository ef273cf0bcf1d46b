import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { SCENARIOS } from '../scenarios/index.js';
import { createScenarioRunner } from '../scenarios/support/scenarioRunner.js';
import { listAccessibilityViolations } from '../support/accessibilityViolations.js';
import { preview } from '../support/sharedPreview.js';

describe('accessibility', () => {
  let runner;

  before(async () => {
    runner = await createScenarioRunner(preview);
  });
  after(() => runner.phone.page.close());

  for (const [name, scenario] of Object.entries(SCENARIOS)) {
    test(`no state of the scenario "${name}" has a violation`, async () => {
      const violations = await runner.runScenario(scenario, () => listAccessibilityViolations(runner.phone.page));

      assert.deepEqual(violations, []);
    });
  }
});
