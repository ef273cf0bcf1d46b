import { arrangeJob } from './support/arrangeJob.js';

export const TAKING_SCENARIOS = {
  'take-job': async ({ phone, backend, captureState }) => {
    const { job, driver } = await arrangeJob(backend);
    await phone.openJob(driver, job);
    await captureState('job-detail', 'You keep');
    await phone.pressButtons(/^Take job/);
    await captureState('fee-sheet', 'Pay now');
    await phone.pressButtons('Pay €15.00');
    await captureState('fee-card-entry', 'Test card');
    await phone.pressButtons('Pay with declined card 0002');
    await captureState('fee-declined', 'Your card was declined');
  },

  'take-job-race': async ({ phone, backend, captureState }) => {
    const { job, driver } = await arrangeJob(backend);
    await phone.openJob(driver, job);
    await phone.pressButtons(/^Take job/, 'Pay €15.00');
    await phone.waitForText('Test card');
    await backend.takeJob(await backend.registerDriver(), job);
    await phone.pressButtons('Pay with Visa 4242');
    await captureState('fee-job-already-taken', 'Job already taken');
    await phone.pressButtons('Done');
    await captureState('job-unavailable', 'no longer available');
  },

  'take-urgent-job': async ({ phone, backend, captureState }) => {
    const { job } = await arrangeJob(backend, { stage: 'taken', leadMinutes: 40 });
    await phone.openJob(await backend.registerDriver(), job);
    await captureState('job-urgent', 'Urgent');
    await phone.pressButtons(/^Take job/);
    await captureState('fee-urgent', 'Taking it confirms');
    await phone.failRequests(/\/confirm$/);
    await phone.pressButtons('Pay €15.00', 'Pay with Visa 4242');
    await captureState('fee-outcome-unknown', 'Checking your payment');
    await phone.page.unrouteAll();
    await captureState('job-taken', 'The job is yours');
  },

  'take-free-job': async ({ phone, backend, captureState }) => {
    const { job, driver } = await arrangeJob(backend, { fee: 0, paymentMethod: 'cash' });
    await phone.openJob(driver, job);
    await phone.pressButtons('Take job · no fee');
    await captureState('fee-zero', 'Take this job for free');
    await phone.holdRequests(/\/fee-payments$/);
    await phone.pressButtons('Take job');
    await captureState('fee-paying', 'Take this job for free');
  },

  'take-job-ineligible': async ({ phone, backend, demoDriver, captureState }) => {
    const { job, driver } = await arrangeJob(backend, { leadMinutes: 200 });
    await phone.openJob(await backend.registerUser(), job);
    await captureState('job-needs-vehicle', 'Add your vehicle before');
    await phone.openJob(await backend.registerDriver({ vehicle: { vehicleClass: 'sedan' } }), job);
    await captureState('job-class-mismatch', 'This job needs class');
    await phone.openJob(await backend.registerDriver({ vehicle: { seats: 2 } }), job);
    await captureState('job-too-few-seats', 'This job needs 3 seats');
    await phone.openJob(demoDriver, job);
    await captureState('job-overlap', 'This is too close');
    await phone.openJob(driver, job);
    await phone.waitForText('You keep');
    await phone.setOffline(true);
    await captureState('job-offline', 'You can take jobs when you reconnect');
  },

  'take-closed-job': async ({ phone, backend, captureState }) => {
    const { job, driver } = await arrangeJob(backend, { leadMinutes: 50 });
    await phone.openJob(driver, job);
    await captureState('job-closed', 'this job is closed');
  },
};
