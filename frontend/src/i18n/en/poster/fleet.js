export const fleet = {
  title: 'Fleet',
  inviteCode: 'Invite code',
  inviteHint: 'Drivers enter it in their profile to join your fleet.',
  inviteText:
    'Join the {{companyName}} fleet on Kerbline. Open Profile, then Fleets, and enter the code {{inviteCode}}',
  copy: 'Copy',
  copied: 'Invite code copied',
  share: 'Share invite',
  newCode: 'Get a new code',
  newCodeTitle: 'Replace the invite code?',
  newCodeMessage: 'The current code stops working. Drivers who have already joined stay in your fleet.',
  newCodeConfirm: 'Replace code',
  yourDrivers: 'Your drivers',
  driverCount_one: '{{count}} driver',
  driverCount_other: '{{count}} drivers',
  noVehicle: 'No vehicle yet',
  noJob: 'No job with you',
  emptyTitle: 'No drivers yet',
  emptyMessage: 'Share your invite code. You can then offer a job to one of your drivers before the pool sees it.',
  remove: 'Remove from fleet',
  keep: 'Keep in fleet',
  removeMessage:
    'If you remove this driver, you can’t offer them jobs, and your open offers to them enter the pool. They keep the jobs they have already taken.',
};

export const memberships = {
  title: 'Fleets',
  joinHint: 'An agency can offer jobs to its fleet drivers first. It sees your name and vehicle.',
  join: 'Join fleet',
  joined: 'You joined {{companyName}}',
  yourFleets: 'Your fleets',
  emptyTitle: 'You’re not in a fleet',
  emptyMessage: 'Ask an agency that you work with for its invite code.',
  leave: 'Leave',
  leaveLabel: 'Leave {{companyName}}',
  leaveTitle: 'Leave this fleet?',
  leaveMessage:
    '{{companyName}} won’t be able to offer you jobs first, and its open offers to you enter the pool. You keep the jobs you have already taken.',
  leaveConfirm: 'Leave fleet',
};
