// Captures the app's states into screenshots/VARIANT/STATE.png, and fails if a layout is broken in any of them.
// Usage: npm run screenshots -- [SCENARIO_NAME_PART...] [--variant NAME]... [--all-variants] [--contact-sheets]
import path from 'node:path';
import { parseArgs } from 'node:util';
import { SCENARIOS } from '../scenarios/index.js';
import { createScenarioRunner } from '../scenarios/support/scenarioRunner.js';
import { startPreview } from '../support/preview.js';
import { writeContactSheets } from './contactSheets.js';
import { listLayoutProblems } from './layoutProblems.js';
import { applyVariant, VARIANTS } from './variants.js';

const OUTPUT_DIRECTORY = 'screenshots';
const CONTACT_SHEET_DIRECTORY = 'docs/images';

const { values: options, positionals: nameParts } = parseArgs({
  allowPositionals: true,
  options: {
    variant: { type: 'string', multiple: true, default: ['light', 'dark'] },
    'all-variants': { type: 'boolean' },
    'contact-sheets': { type: 'boolean' },
  },
});
const variantNames = options['all-variants'] ? Object.keys(VARIANTS) : options.variant;
const scenarioNames = Object.keys(SCENARIOS).filter(
  (name) => nameParts.length === 0 || nameParts.some((part) => name.includes(part)),
);
if (scenarioNames.length === 0) {
  throw new Error(`No scenario matches "${nameParts}". The scenarios are ${Object.keys(SCENARIOS).join(', ')}.`);
}
if (!variantNames.every((name) => name in VARIANTS)) {
  throw new Error(`Unknown variant in "${variantNames}". The variants are ${Object.keys(VARIANTS).join(', ')}.`);
}

async function captureVariants(phone, stateName) {
  const problems = [];
  for (const variantName of variantNames) {
    await applyVariant(phone, VARIANTS[variantName]);
    await phone.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${stateName}.png`) });
    problems.push(...(await listLayoutProblems(phone.page)).map((problem) => `${variantName}: ${problem}`));
  }
  await applyVariant(phone, VARIANTS.light);
  // Scenarios provoke failed requests and one crash on purpose.
  const consoleProblems = phone.page.consoleProblems
    .splice(0)
    .filter((text) => stateName !== 'crash' && !text.startsWith('Failed to load resource'));
  return [...new Set([...problems, ...consoleProblems])];
}

async function captureScenarios(preview) {
  const deviceScaleFactor = options['contact-sheets'] ? 2 : 1;
  const { phone, runScenario } = await createScenarioRunner(preview, { deviceScaleFactor });
  for (const name of scenarioNames) {
    const problems = await runScenario(SCENARIOS[name], (stateName) => captureVariants(phone, stateName)).catch(
      (error) => [error.stack],
    );
    console.log([`${problems.length === 0 ? '✔' : '✖'} ${name}`, ...problems].join('\n    '));
    if (problems.length > 0) {
      process.exitCode = 1;
    }
  }
}

const preview = await startPreview();
await captureScenarios(preview).finally(preview.stop);
if (options['contact-sheets']) {
  await writeContactSheets(OUTPUT_DIRECTORY, CONTACT_SHEET_DIRECTORY);
}
