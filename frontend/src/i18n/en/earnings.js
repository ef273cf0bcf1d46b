export const calendar = {
  amounts: { card: '{{amount}} after fee', cash: '{{amount}} cash' },
  emptyTitle: 'No jobs on this day',
  emptyMessage: 'Jobs that you take appear here.',
  findJob: 'Find a job',
};

export const earnings = {
  period: 'Period',
  periods: { week: 'This week', month: 'This month', allTime: 'All time' },
  currency: 'Currency',
  afterFees: 'After fees',
  beforeFees: 'Before {{fees}} fees',
  chartLabel: 'Earnings chart. {{description}}',
  cardOnly: 'Card earnings only',
  awaitingPayout: '{{amount}} awaiting payout',
  paidOut: '{{amount}} paid so far. Card jobs are paid in full once the agency has paid.',
  completedJobs: 'Completed jobs',
  feeNotes: { card: 'after {{fee}} fee', cash: 'before {{fee}} fee' },
  emptyTitle: 'No completed jobs yet',
  emptyMessage: 'Finish a job and its earnings appear here.',
};

export const fees = {
  title: 'Fees on your card',
  summary: '{{forfeited}} forfeited · {{refunded}} refunded',
  byPickupDate: 'By pickup date',
  charged: 'Charged to your card',
  refunded: 'Refunded to your card',
  paid: 'You paid',
  completed: 'For completed jobs',
  pending: 'For upcoming jobs',
  forfeited: 'Forfeited fees',
  adjustments: 'Forfeited and refunded',
  outcomes: { forfeited: 'Forfeited', refunded: 'Refunded', refund_pending: 'Refund on its way' },
  emptyTitle: 'Nothing forfeited or refunded',
  emptyMessage: 'Every fee that you paid belongs to one of your jobs.',
};

export const bank = {
  title: 'Bank account',
  add: 'Add your bank account',
  current: 'Current account',
  new: 'New account',
  loadFailed: 'Your current account didn’t load',
  holder: 'Account holder',
  verified: 'Verified',
  unverified: 'Not verified',
  save: 'Save bank account',
  saved: 'Bank account saved',
  notes: {
    card: 'Card earnings are paid to this account. The first payout verifies it.',
    cash: 'Cash stays with you and isn’t paid to your IBAN.',
    privacy: 'Once saved, only the last 4 characters are shown.',
  },
};
