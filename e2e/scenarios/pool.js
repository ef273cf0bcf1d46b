import { arrangeJob } from './support/arrangeJob.js';

export const POOL_SCENARIOS = {
  pool: async ({ phone, demoDriver, captureState }) => {
    await phone.startApp(demoDriver);
    await captureState('pool-list', 'Your next job');
    await phone.selectOption('Map');
    await phone.pressButtons(/Ċirkewwa/);
    await captureState('pool-map', 'Map of pickups');
    await phone.selectOption('List');
    await phone.setOffline(true);
    await captureState('pool-offline', 'You’re offline');
    await phone.failRequests(/^\/pool/);
    await phone.setOffline(false);
    await captureState('pool-refresh-failed', 'Couldn’t refresh');
  },

  'pool-own-jobs': async ({ phone, backend, captureState }) => {
    const { agency, driver } = await arrangeJob(backend, { stage: 'picked_up', leadMinutes: -10 });
    await backend.takeJob(driver, await backend.postJob(agency, { pickupAt: '2027-01-12T13:30:00.000Z' }));
    await phone.startApp(driver);
    await captureState('pool-current-and-unconfirmed', 'Your current job');
  },

  'pool-offer': async ({ phone, demoDriver, captureState }) => {
    await phone.startApp(demoDriver);
    await phone.pressButtons(/Offered to you/);
    await captureState('job-offered', 'Decline offer');
  },

  'pool-date-filter': async ({ phone, demoDriver, captureState }) => {
    await phone.startApp(demoDriver);
    await phone.pressButtons('Date');
    await captureState('filter-date', 'Any date');
    await phone.selectOption('Pick a date');
    await captureState('filter-date-calendar', 'Next month');
    await phone.pressButtons(/29 January/);
    await captureState('filter-no-match', 'No jobs match');
  },

  'pool-distance-filter': async ({ phone, demoDriver, captureState }) => {
    await phone.startApp(demoDriver);
    await phone.pressButtons('Distance');
    await captureState('filter-distance', 'Any distance');
    await phone.setPermission('location', 'denied');
    await captureState('filter-location-denied', 'Location is off');
    await phone.setPermission('location', 'granted');
    await phone.holdPosition();
    await phone.selectOption('Within 10 km');
    await captureState('filter-locating', /Finding your location|Couldn’t find your location/);
  },
};
