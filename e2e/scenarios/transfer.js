import { arrangeJob } from './support/arrangeJob.js';

export const TRANSFER_SCENARIOS = {
  'transfer-open': async ({ phone, backend, captureState }) => {
    const { job, agency } = await arrangeJob(backend);
    await phone.openJob(agency, job);
    await captureState('transfer-waiting', 'Waiting for a driver');
    await phone.pressButtons('Edit job');
    await captureState('transfer-edit', 'Save changes');
    await phone.pressButtons('Back', /Cancel job/, 'Yes, cancel it');
    await captureState('transfer-cancelled', 'The job is cancelled');
    await phone.openJob(agency, job);
    await phone.pressButtons('Duplicate');
    await captureState('transfer-duplicate', 'Everything but the date is copied');
    await phone.openJob(agency, job);
    await phone.pressButtons(/Post return trip/);
    await captureState('transfer-return-trip', 'The addresses are swapped');
  },

  'transfer-edit-conflict': async ({ phone, backend, captureState }) => {
    const { job, agency, driver } = await arrangeJob(backend);
    await phone.openJob(agency, job);
    await phone.pressButtons('Edit job', 'More bags');
    await backend.takeJob(driver, job);
    await captureState('transfer-edit-conflict', 'took this job while you were editing');
  },

  'transfer-overdue': async ({ phone, backend, captureState }) => {
    const { job, agency } = await arrangeJob(backend, { leadMinutes: -10 });
    await phone.openJob(agency, job);
    await captureState('transfer-overdue', 'No driver took this job');
  },

  'transfer-at-risk': async ({ phone, backend, captureState }) => {
    const { job, agency } = await arrangeJob(backend, { stage: 'arriving', leadMinutes: 20 });
    await phone.openJob(agency, job);
    await captureState('transfer-at-risk', 'At risk');
    await phone.pressButtons('Replace driver');
    await captureState('transfer-replace-driver', 'Replace the driver?');
    await phone.pressButtons('Keep driver', /Cancel job/);
    await captureState('transfer-cancel', 'Cancel this job?');
    await phone.pressButtons('Keep job', /Delay pickup/);
    await captureState('transfer-delay', 'Delay the pickup');
  },

  'transfer-in-progress': async ({ phone, demoAgency, captureState }) => {
    await phone.startApp(demoAgency);
    await phone.selectTab(/In progress$/);
    await phone.pressButtons(/Location mismatch at pickup/);
    await captureState('transfer-on-board', 'Last location');
    await phone.pressButtons('Back', /Passenger didn’t show/);
    await captureState('transfer-problem', 'They can resume the job');
    await phone.scrollToText('Evidence');
    await captureState('transfer-evidence', 'Evidence');
    await phone.pressButtons(/^Photo taken/);
    await captureState('transfer-photo', 'Location recorded');
  },
};
