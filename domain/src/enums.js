export const Role = Object.freeze({ DRIVER: 'driver', AGENCY: 'agency' });

/** A user's relation to one job, or the monitor. A driver can also be a poster. */
export const Actor = Object.freeze({ DRIVER: 'driver', POSTER: 'poster', MONITOR: 'monitor' });

export const VehicleClass = Object.freeze({ SEDAN: 'sedan', VAN: 'van', MINIBUS: 'minibus', LUXURY: 'luxury' });

export const PaymentMethod = Object.freeze({ CARD: 'card', CASH: 'cash' });

export const Language = Object.freeze({ ENGLISH: 'en', TURKISH: 'tr' });

export const JobStatus = Object.freeze({
  OPEN: 'open',
  TAKEN: 'taken',
  ARRIVING: 'arriving',
  EN_ROUTE: 'en_route',
  PICKED_UP: 'picked_up',
  PROBLEM: 'problem',
  COMPLETED: 'completed',
  CANCELLED: 'cancelled',
});

export const JobEventType = Object.freeze({
  POSTED: 'posted',
  EDITED: 'edited',
  TAKEN: 'taken',
  ARRIVING: 'arriving',
  EN_ROUTE: 'en_route',
  AT_PICKUP: 'at_pickup',
  PICKED_UP: 'picked_up',
  DROPPED_OFF: 'dropped_off',
  PROBLEM: 'problem',
  RESUMED: 'resumed',
  DELAYED: 'delayed',
  RELEASED_AUTO: 'released_auto',
  RELEASED_MANUAL: 'released_manual',
  CANCELLED: 'cancelled',
});

export const ReasonCode = Object.freeze({
  PASSENGER_NO_SHOW: 'passenger_no_show',
  VEHICLE_PROBLEM: 'vehicle_problem',
  ROAD_INCIDENT: 'road_incident',
  OTHER: 'other',
});

export const FeeOutcome = Object.freeze({ REFUNDED: 'refunded', FORFEITED: 'forfeited' });

export const FeePaymentState = Object.freeze({
  PENDING: 'pending',
  SUCCEEDED: 'succeeded',
  FAILED: 'failed',
  REFUND_PENDING: 'refund_pending',
  REFUNDED: 'refunded',
});

export const PostedTab = Object.freeze({
  OPEN: 'open',
  ASSIGNED: 'assigned',
  IN_PROGRESS: 'in_progress',
  DONE: 'done',
  CANCELLED: 'cancelled',
});

export const NotificationKind = Object.freeze({
  NEW_JOB: 'new_job',
  ASSIGNED: 'assigned',
  CHANGED: 'changed',
  CONFIRM_REMINDER: 'confirm_reminder',
  RELEASED: 'released',
  CANCELLED: 'cancelled',
  PROBLEM: 'problem',
  AT_RISK: 'at_risk',
});

export const NotificationChannel = Object.freeze({ PUSH: 'push', WHATSAPP: 'whatsapp' });

export const AttentionReason = Object.freeze({
  PROBLEM: 'problem',
  AT_RISK: 'at_risk',
  OVERDUE: 'overdue',
  LOCATION_MISMATCH: 'location_mismatch',
});
