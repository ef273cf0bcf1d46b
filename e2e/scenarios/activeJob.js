import { PREVIEW_START_TIME } from '../support/preview.js';
import { arrangeJob } from './support/arrangeJob.js';

export const ACTIVE_JOB_SCENARIOS = {
  'active-confirmation': async ({ phone, backend, captureState }) => {
    const { job, driver } = await arrangeJob(backend, { stage: 'taken', leadMinutes: 85 });
    await phone.openJob(driver, job);
    await captureState('active-unconfirmed', 'sec left');
    await phone.setPermission('notifications', 'denied');
    await captureState('active-notifications-denied', 'Notifications are off');
    await phone.setPermission('notifications', 'granted');
    await phone.setOffline(true);
    await phone.pressButtons('I’m arriving');
    await captureState('active-confirmation-unsent', 'Not confirmed yet');
    await phone.setOffline(false);
    await captureState('active-confirmed', 'This shares your location');
  },

  'active-deadline-missed': async ({ phone, backend, captureState }) => {
    const { job, driver } = await arrangeJob(backend, { stage: 'taken', leadMinutes: 70 });
    await phone.openJob(driver, job);
    await phone.waitForText('sec left');
    await phone.setOffline(true);
    await phone.page.clock.fastForward('11:00');
    await captureState('active-deadline-missed', 'the deadline has passed');
  },

  'active-fee-risk': async ({ phone, backend, captureState }) => {
    const { job, driver } = await arrangeJob(backend, { stage: 'taken', leadMinutes: 3170 });
    await phone.openJob(driver, job);
    await phone.pressButtons('Report problem/cancel');
    await phone.selectOption('I need to cancel');
    await phone.scrollToText('This applies until');
    await captureState('release-refunded', 'This applies until');
    await phone.selectOption('Vehicle problem');
    await phone.scrollToText('instead to get it back');
    await captureState('problem-report-fee-risk', 'instead to get it back');
    await phone.pressButtons('Take photo', 'Shutter', 'Use photo', 'Send report');
    await captureState('active-vehicle-problem', 'has your report');
    await phone.setOffline(true);
    await phone.pressButtons('Resume job');
    await captureState('active-resumption-unsent', 'doesn’t know you’ve resumed');
  },

  'active-changes': async ({ phone, backend, captureState }) => {
    const { job, agency, driver } = await arrangeJob(backend, { stage: 'taken', leadMinutes: 3170 });
    await phone.openJob(driver, job);
    await captureState('active-confirmation-not-open', 'You can confirm from');
    const changes = { version: job.version, pickupAt: '2027-01-14T15:00:00.000Z' };
    await backend.sendRequest('PATCH', `/jobs/${job.id}`, { user: agency, body: changes });
    await captureState('active-details-changed', 'Job details changed');
    await backend.sendEvent(agency, job, { type: 'cancelled', at: PREVIEW_START_TIME });
    await captureState('active-cancelled', 'This job was cancelled');
  },

  'active-release': async ({ phone, backend, captureState }) => {
    const { job, driver } = await arrangeJob(backend, { stage: 'arriving', leadMinutes: 20 });
    await phone.openJob(driver, job);
    await captureState('active-at-risk', 'Time to leave');
    await phone.pressButtons('Report problem/cancel');
    await phone.selectOption('I need to cancel');
    await phone.fillFields({ 'Why are you cancelling?': 'I am unwell.' });
    await captureState('release-reason', 'won’t be refunded');
    await phone.pressButtons('Release job');
    await captureState('release-confirmation', 'Release this job?');
    await phone.pressButtons('Yes, release it');
    await captureState('active-returned-to-pool', 'This job was returned to the pool');
  },

  'active-departure-offline': async ({ phone, backend, captureState }) => {
    const { job, driver } = await arrangeJob(backend, { stage: 'arriving', leadMinutes: 20 });
    await phone.openJob(driver, job);
    await phone.waitForText('Time to leave');
    await phone.setOffline(true);
    await phone.pressButtons('En route');
    await captureState('active-departure-unsent', 'doesn’t know you’ve left');
  },

  'active-en-route': async ({ phone, backend, captureState }) => {
    const { job, driver } = await arrangeJob(backend, { stage: 'en_route', leadMinutes: 20 });
    await phone.openJob(driver, job);
    await captureState('active-en-route', 'Sharing location');
    await phone.pressButtons('Name sign');
    await captureState('name-sign', 'Turn the sign');
    await phone.pressButtons('Close', 'Call');
    await captureState('active-call', 'Who do you want to call?');
    await phone.closeSheet();
    await phone.setPosition({ lat: job.pickupLat, lng: job.pickupLng });
    await phone.pressButtons('I’m at the pickup');
    await captureState('active-waiting', 'Waiting since');
    await phone.setPermission('location', 'denied');
    await captureState('active-location-denied', 'Location is off');
  },
};
