import {
  arbitraryEventCommand,
  defineEventCommand,
  lateEventCommand,
  repeatEventCommand,
  staleEventCommand,
} from './eventCommands.js';
import { editCommand, postCommand, reachDeadlineCommand, stepClockCommand } from './jobCommands.js';
import {
  abandonPaymentCommand,
  failRefundCommand,
  raceCancellationCommand,
  raceDriversCommand,
  raceJobsCommand,
  repeatConfirmationCommand,
  resumePaymentCommand,
  retakeCommand,
  takeCommand,
} from './paymentCommands.js';
import { raceMonitorCommand, raceReleaseCommand } from './releaseRaceCommands.js';

// Jobs must be posted and taken more often than they are cancelled, or few would reach a late stage.
const WEIGHTED_COMMANDS = [
  [7, postCommand],
  [2, editCommand],
  [2, stepClockCommand],
  [3, reachDeadlineCommand],
  [2, takeCommand],
  [3, retakeCommand],
  [2, raceDriversCommand],
  [3, raceJobsCommand],
  [1, raceCancellationCommand],
  [1, raceMonitorCommand],
  [1, raceReleaseCommand],
  [3, abandonPaymentCommand],
  [2, resumePaymentCommand],
  [1, repeatConfirmationCommand],
  [1, failRefundCommand],
  [3, defineEventCommand('driver', 'arriving')],
  [3, defineEventCommand('driver', 'en_route')],
  [1, defineEventCommand('driver', 'at_pickup')],
  [3, defineEventCommand('driver', 'picked_up')],
  [3, defineEventCommand('driver', 'dropped_off')],
  [1, defineEventCommand('driver', 'problem')],
  [2, defineEventCommand('driver', 'resumed')],
  [1, defineEventCommand('driver', 'released_manual')],
  [1, defineEventCommand('poster', 'delayed')],
  [2, defineEventCommand('poster', 'released_manual')],
  [1, defineEventCommand('poster', 'cancelled')],
  [2, arbitraryEventCommand],
  [2, repeatEventCommand],
  [1, lateEventCommand],
  [2, staleEventCommand],
];

export const COMMANDS = WEIGHTED_COMMANDS.flatMap(([weight, command]) => Array(weight).fill(command));
