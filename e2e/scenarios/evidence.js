import { getDropoffPoint } from '@kerbline/domain';
import { arrangeJob } from './support/arrangeJob.js';

const UPLOAD_PATH = /\/evidence$/;
const RETRY_TIMEOUT_MS = 60_000;
const RETURN_JOB_FIELDS = {
  pickupAddress: "Marina Court Hotel, Vjal Portomaso, St Julian's",
  pickupArea: "St Julian's",
  pickupLat: 35.9255,
  pickupLng: 14.4917,
  dropoffAddress: 'Malta International Airport, Departures, Luqa',
  dropoffArea: 'Malta Airport',
  dropoffLat: 35.8494,
  dropoffLng: 14.4957,
  pickupAt: '2027-01-12T11:00:00.000Z',
  earnings: 5800,
  fee: 1200,
};

/** Skips the delays between the attempts of an upload. */
async function skipUploadRetries({ page }) {
  const signal = AbortSignal.timeout(RETRY_TIMEOUT_MS);
  while (!(await page.getByRole('button', { name: 'Retry' }).isVisible())) {
    signal.throwIfAborted();
    await page.clock.fastForward('00:05');
  }
}

export const EVIDENCE_SCENARIOS = {
  'drop-off': async ({ phone, backend, captureState }) => {
    const { job, agency, driver } = await arrangeJob(backend, { stage: 'picked_up', leadMinutes: -10 });
    await backend.postJob(agency, RETURN_JOB_FIELDS);
    await phone.openJob(driver, job);
    await captureState('active-on-board', 'Sharing location');
    await phone.setPosition(getDropoffPoint(job));
    await phone.setPermission('camera', 'undetermined');
    await phone.pressButtons('Take photo');
    await captureState('camera-permission', 'Allow the camera');
    await phone.setPermission('camera', 'denied');
    await captureState('camera-denied', 'Camera access is off');
    await phone.setPermission('camera', 'granted');
    await captureState('camera-viewfinder', 'At drop-off');
    await phone.pressButtons('Shutter');
    await captureState('camera-preview', 'Retake');
    await phone.pressButtons('Use photo', 'Passenger dropped off');
    await captureState('job-completed', 'Job completed');
  },

  'drop-off-offline': async ({ phone, backend, captureState }) => {
    const { job, driver } = await arrangeJob(backend, { stage: 'en_route', leadMinutes: -10 });
    await phone.openJob(driver, job);
    await phone.waitForText('Helen Ashworth');
    await phone.setOffline(true);
    await phone.pressButtons('Passenger picked up');
    await captureState('active-on-board-offline', 'Take photo');
    await phone.pressButtons('Take photo', 'Shutter', 'Use photo', 'Passenger dropped off');
    await captureState('job-completed-unsent', 'Drop-off saved');
    await phone.failRequests(UPLOAD_PATH);
    await phone.setOffline(false);
    await captureState('photo-uploading', 'Uploading your photo');
    await skipUploadRetries(phone);
    await captureState('photo-failed', 'A photo didn’t send');
  },

  'problem-report': async ({ phone, backend, captureState }) => {
    const { job, driver } = await arrangeJob(backend, { stage: 'at_pickup', leadMinutes: -10 });
    await phone.openJob(driver, job);
    await phone.pressButtons('Report problem/cancel');
    await phone.selectOption('Passenger didn’t show');
    await phone.fillFields({ 'Details (optional)': 'At Arrivals. No answer on the phone.' });
    await phone.pressButtons('Take photo', 'Shutter', 'Use photo');
    await captureState('problem-report', '1 added');
    await phone.pressButtons('Send report');
    await captureState('active-problem', 'has your report');
  },
};
