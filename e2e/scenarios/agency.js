const SEARCH_LABEL = 'Airport, hotel or address';

export const AGENCY_SCENARIOS = {
  'posted-jobs': async ({ phone, demoAgency, captureState }) => {
    await phone.startApp(demoAgency);
    await captureState('posted-open', 'No driver yet');
    await phone.selectTab(/In progress$/);
    await captureState('posted-in-progress', 'Passenger didn’t show');
    await phone.pressButtons('Search');
    await phone.fillFields({ 'Passenger, flight or address': 'Zurich' });
    await captureState('posted-no-match', 'No jobs match');
    await phone.selectTab(/^Notifications/);
    await captureState('agency-notifications', 'Mark all read');
  },

  'new-job': async ({ phone, demoAgency, captureState }) => {
    await phone.startApp(demoAgency);
    await phone.selectTab('New job');
    await phone.pressButtons('Post job');
    await captureState('new-job-invalid', 'Choose the pickup date and time.');
    await phone.pressButtons(/^Pickup:/);
    await captureState('address-recent', 'Recent addresses');
    await phone.pressButtons(/^Malta International Airport, Arrivals/, /^Drop-off:/);
    await phone.fillFields({ [SEARCH_LABEL]: 'Marina' });
    await captureState('address-suggestions', 'Suggestions');
    await phone.pressButtons(/^Grand Harbour Marina/, /^Date:/, /12 January/, /^Time in Malta:/);
    await phone.fillFields({ 'HH:MM': '14:30' });
    await phone.pressButtons('Done');
    await phone.fillFields({
      'Passenger name': 'Helen Ashworth',
      'Flight number': 'KM 101',
      Earnings: '65',
      Fee: '15',
    });
    await phone.selectOption('Van');
    await captureState('new-job', '€50.00');
    await phone.pressButtons(/^Offer to/);
    await captureState('new-job-offer', 'Nadia Grech');
    await phone.selectOption('Nadia Grech');
    await phone.scrollToText('can’t take this job');
    await captureState('new-job-optional-fields', 'can’t take this job');
  },

  'address-pin': async ({ phone, demoAgency, captureState }) => {
    await phone.startApp(demoAgency);
    await phone.selectTab('New job');
    await phone.pressButtons(/^Pickup:/);
    await phone.fillFields({ [SEARCH_LABEL]: 'Villa Qxzw 12' });
    await captureState('address-no-results', 'No places found');
    await phone.pressButtons(/Pin this address/);
    await captureState('address-pin', 'Use this address');
  },

  fleet: async ({ phone, demoAgency, captureState }) => {
    await phone.startApp(demoAgency);
    await phone.selectTab('Profile');
    await captureState('agency-profile', 'Your fleet');
    await phone.pressButtons(/Your fleet/);
    await captureState('fleet', 'Your drivers');
    await phone.pressButtons(/Nadia Grech/);
    await captureState('fleet-remove-driver', 'Remove from fleet');
    await phone.pressButtons('Keep in fleet', 'Copy');
    await captureState('fleet-code-copied', 'Invite code copied');
  },
};
