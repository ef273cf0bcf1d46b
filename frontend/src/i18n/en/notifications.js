export const inbox = {
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  markAllRead: 'Mark all read',
  new: 'New',
  earlierToday: 'Earlier today',
  emptyTitle: 'Nothing here yet',
  emptyMessage: 'Updates about your jobs appear here as they happen.',
};

export const notification = {
  newJob: {
    posted: 'New job in your area',
    released: 'A job in your area is open again',
    urgent: 'Urgent job in the pool',
    offered: 'A job is offered to you',
  },
  assigned: { driver: 'The job is yours', poster: 'A driver took your job' },
  changed: { edited: 'Job details changed', delayed: 'Pickup delayed' },
  released: {
    driver: {
      monitor: 'Not confirmed, so returned to the pool',
      driver: 'You returned this job to the pool',
      poster: 'You were replaced on this job',
    },
    poster: {
      monitor: 'Driver didn’t confirm. Back in the pool',
      driver: 'Driver cancelled. Back in the pool',
      poster: 'Driver removed. Back in the pool',
    },
  },
  atRisk: {
    driver: { not_departed: 'Time to leave for the pickup' },
    poster: { not_departed: 'Your driver hasn’t left yet', still_open: 'No driver yet' },
  },
  cancelled: 'Job cancelled',
  problem: 'The driver reported a problem',
  reminder: 'It returns to the pool unless you confirm.',
  overlap: 'It now overlaps another of your jobs.',
  fee: {
    paid: 'Fee of {{fee}} paid.',
    refunded: 'Your {{fee}} fee is refunded.',
    forfeited: 'Your {{fee}} fee isn’t refunded.',
  },
  changedFields: 'Changed: {{fields}}.',
  fields: {
    pickupAt: 'pickup time',
    pickup: 'pickup address',
    dropoff: 'drop-off address',
    passengers: 'passengers',
    luggage: 'bags',
    earnings: 'earnings',
    passengerName: 'passenger name',
    passengerPhone: 'passenger phone',
    flightNumber: 'flight',
    notes: 'notes',
  },
};
