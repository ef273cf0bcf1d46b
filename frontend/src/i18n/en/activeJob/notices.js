export const jobNotices = {
  offline: 'Stages and photos send when you reconnect.',
  unsentStageTitles: {
    en_route: '{{poster}} doesn’t know you’ve left',
    resumed: '{{poster}} doesn’t know you’ve resumed',
  },
  unsentStage: 'Until this sends, you can lose the job and your {{fee}} fee. Get online or call them.',
  unsentStageWithoutFee: 'Until this sends, you can lose the job. Get online or call them.',
  atRiskTitle: 'Time to leave for the pickup',
  atRisk: 'Pickup is at {{time}}. Until you tap En route, {{poster}} can give the job to another driver.',
  lateTitle: 'The pickup time has passed',
  late: 'Set off now or call {{poster}}. If they cancel before you leave, your fee isn’t refunded.',
  delayedTitle: 'Pickup delayed to {{time}}',
  delayed: 'Your confirmation still stands.',
  changedTitle: 'Job details changed',
  changed: 'Check the time, addresses and notes before you go.',
  refundableRelease: 'Release it and get {{fee}} back',
  overlapTitle: 'This now overlaps another job',
  overlap: 'You also have {{route}} at {{time}}.',
  problemTitle: 'Reported',
  problem: '{{poster}} has your report and can cancel the job. Resume it if the problem is solved.',
  problemUnsentTitle: 'Problem report not sent yet',
  problemUnsent: '{{poster}} doesn’t know yet. Call them if it’s urgent.',
  cash: 'Collect {{amount}} in cash from the passenger.',
  cancelledTitle: 'This job was cancelled',
  cancelled: '{{poster}} cancelled it.',
  released: {
    monitor: 'It wasn’t confirmed an hour before pickup.',
    driver: 'You released it.',
    poster: '{{poster}} replaced you.',
  },
};

export const permissionNotices = {
  location: {
    undeterminedTitle: 'Allow location for this job',
    undetermined: 'It proves each stage and shows the agency where you are until the job ends.',
    deniedTitle: 'Location is off',
    denied: 'Stages still work, but the agency sees them flagged with no location.',
    allow: 'Allow location',
  },
  notifications: {
    undeterminedTitle: 'Get a reminder to confirm',
    undetermined: 'Kerbline reminds you 30 and 10 minutes before the deadline.',
    deniedTitle: 'Notifications are off',
    denied: 'This phone can’t remind you before the deadline.',
    allow: 'Allow notifications',
  },
  exactAlarms: {
    undeterminedTitle: 'Get your reminders on time',
    undetermined: 'Android can hold them back until after the deadline. Allow “Alarms & reminders” to prevent that.',
    allow: 'Allow alarms',
  },
};

export const queue = {
  unsent_one: '{{count}} update waiting to send',
  unsent_other: '{{count}} updates waiting to send',
  saved: 'Saved on this phone. Open Kerbline when you’re back online.',
  sending: 'Sending now. Keep Kerbline open.',
  uploading: 'Uploading your photo. Keep Kerbline open.',
  failedTitle: 'A photo didn’t send',
  failedMessage: 'It’s safe on this phone. The job’s next updates wait until it sends.',
  retry: 'Retry',
  rejected_one: 'An update wasn’t accepted',
  rejected_other: '{{count}} updates weren’t accepted',
  dismiss: 'Dismiss',
};
