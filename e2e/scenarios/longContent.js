import { MAX_AMOUNT, MAX_NAME_LENGTH } from '@kerbline/domain';
import { arrangeJob } from './support/arrangeJob.js';

const LONG_NAME = ''.padEnd(MAX_NAME_LENGTH, 'Maximiliana Featherstone Abdurrahman ');
const UNBROKEN_NAME = ''.padEnd(MAX_NAME_LENGTH, 'Wolfeschlegelsteinhausenbergerdorff');

const LONG_JOB = {
  agencyFields: { displayName: LONG_NAME, companyName: UNBROKEN_NAME },
  driverFields: {
    displayName: UNBROKEN_NAME,
    vehicle: { model: LONG_NAME, plate: 'ABCDE 12345 FGHIJ 67', vehicleClass: 'minibus', seats: 60 },
  },
  pickupAddress: `${UNBROKEN_NAME}, ${LONG_NAME}`,
  pickupArea: UNBROKEN_NAME,
  dropoffAddress: `${LONG_NAME}, ${UNBROKEN_NAME}`,
  dropoffArea: LONG_NAME,
  passengerName: LONG_NAME,
  flightNumber: 'ABCDEFGH12345678',
  notes: UNBROKEN_NAME,
  vehicleClass: 'minibus',
  passengers: 20,
  luggage: 30,
  earnings: MAX_AMOUNT,
  fee: 11_111_111,
  currency: 'CHF',
};

export const LONG_CONTENT_SCENARIOS = {
  'long-content-pool': async ({ phone, backend, captureState }) => {
    const { driver } = await arrangeJob(backend, { ...LONG_JOB, leadMinutes: 80 });
    await phone.startApp(driver);
    await phone.scrollToText(UNBROKEN_NAME);
    await captureState('long-pool', UNBROKEN_NAME);
    await phone.pressButtons(new RegExp(UNBROKEN_NAME));
    await captureState('long-job-detail', 'You keep');
    await phone.pressButtons(/^Take job/);
    await captureState('long-fee-sheet', 'Pay now');
  },

  'long-content-driver': async ({ phone, backend, captureState }) => {
    const { driver } = await arrangeJob(backend, { ...LONG_JOB, stage: 'arriving', leadMinutes: 50 });
    await phone.startApp(driver);
    await captureState('long-next-job', 'Your next job');
    await phone.pressButtons(/YOUR NEXT JOB/);
    await captureState('long-confirmed', 'Name sign');
    await phone.pressButtons('Name sign');
    await captureState('long-name-sign', 'Turn the sign');
    await phone.pressButtons('Close', 'En route');
    await captureState('long-en-route', 'Sharing location');
    await phone.pressButtons('Passenger picked up');
    await captureState('long-on-board', 'Take photo');
    await phone.pressButtons('Take photo', 'Shutter', 'Use photo', 'Passenger dropped off');
    await captureState('long-completed', 'Job completed');
    await phone.pressButtons('Back to pool');
    await phone.selectTab('Calendar');
    await captureState('long-calendar', 'Completed');
    await phone.selectTab('Earnings');
    await captureState('long-earnings', 'After fees');
    await phone.selectTab('Profile');
    await captureState('long-profile', 'Sign out');
  },

  'long-content-agency': async ({ phone, backend, captureState }) => {
    const { agency, driver } = await arrangeJob(backend, { ...LONG_JOB, stage: 'taken' });
    const { inviteCode } = await backend.sendRequest('GET', '/me/fleet', { user: agency });
    await backend.sendRequest('POST', '/me/fleet-memberships', { user: driver, body: { inviteCode } });
    await phone.startApp(agency);
    await phone.selectTab(/Assigned$/);
    await captureState('long-posted', 'Not confirmed');
    await phone.pressButtons(/Not confirmed/);
    await captureState('long-transfer', 'Edit job');
    await phone.pressButtons('Edit job');
    await captureState('long-edit', 'Save changes');
    await phone.pressButtons('Back', 'Back', 'Fleet');
    await captureState('long-fleet', 'Your drivers');
    await phone.pressButtons(/Not confirmed/);
    await captureState('long-remove-driver', 'Remove from fleet');
  },
};
