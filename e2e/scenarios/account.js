import { arrangeJob } from './support/arrangeJob.js';

export const ACCOUNT_SCENARIOS = {
  calendar: async ({ phone, demoDriver, captureState }) => {
    await phone.startApp(demoDriver);
    await phone.selectTab('Calendar');
    await captureState('calendar', 'January 2027');
    await phone.pressButtons(/Completed/);
    await captureState('job-past', 'You earned');
    await phone.scrollToText('Evidence');
    await captureState('job-past-timeline', 'Evidence');
  },

  earnings: async ({ phone, demoDriver, captureState }) => {
    await phone.startApp(demoDriver);
    await phone.selectTab('Earnings');
    await captureState('earnings', 'After fees');
    await phone.selectOption('All time');
    await captureState('earnings-all-time', 'Dec');
    await phone.pressButtons(/Fees on your card/);
    await captureState('earnings-fees', 'Charged to your card');
    await phone.pressButtons('Back', /IBAN/);
    await phone.fillFields({ IBAN: 'MT84MALT011000012345MTLCAST007S' });
    await phone.pressButtons('Save bank account');
    await captureState('bank-account-invalid', 'Check this IBAN');
    await phone.pressButtons('Back');
    await captureState('discard-changes', 'Discard your changes?');
  },

  notifications: async ({ phone, backend, demoDriver, captureState }) => {
    const { driver } = await arrangeJob(backend, { stage: 'taken', leadMinutes: 85 });
    await phone.startApp(driver);
    await phone.pressButtons(/^Notifications/);
    await captureState('notifications-reminder', 'I’m arriving');
    await phone.setOffline(true);
    await phone.pressButtons('I’m arriving');
    await captureState('notifications-confirmation-unsent', 'Not confirmed yet');
    await phone.startApp(demoDriver);
    await phone.setOffline(false);
    await phone.pressButtons(/^Notifications/);
    await captureState('notifications', 'Earlier today');
  },

  profile: async ({ phone, demoDriver, captureState }) => {
    await phone.startApp(demoDriver);
    await phone.selectTab('Profile');
    await captureState('profile', 'Mercedes V-Class');
    await phone.pressButtons('Edit');
    await captureState('profile-details', 'Your details');
    await phone.pressButtons('Back', /Mercedes V-Class/);
    await captureState('profile-vehicle', 'Save vehicle');
    await phone.pressButtons('Back', /Job alerts/);
    await captureState('profile-alert-area', 'Pickups within');
    await phone.pressButtons('Back', /Fleets/);
    await captureState('profile-fleets', 'Your fleets');
    await phone.pressButtons('Back', /Language/);
    await captureState('profile-language', 'Türkçe');
    await phone.closeSheet();
    await phone.setPermission('notifications', 'denied');
    await captureState('profile-notifications-denied', 'Open Settings to allow them.');
    await phone.pressButtons('Sign out');
    await captureState('profile-sign-out', 'Sign out?');
  },

  deletion: async ({ phone, backend, captureState }) => {
    const { driver } = await arrangeJob(backend, { stage: 'taken' });
    await phone.startApp(driver);
    await phone.selectTab('Profile');
    await phone.pressButtons('Request data deletion');
    await captureState('deletion', 'must finish first');
    await phone.pressButtons(/^Delete/);
    await captureState('deletion-pending', 'Deletion requested');
  },
};
