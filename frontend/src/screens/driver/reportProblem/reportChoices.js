import { Actor, canTransition, JobEventType, JobStatus, ReasonCode } from '@kerbline/domain';
import { i18n } from '../../../i18n';

/** The choice that releases the job. Every other choice is the ReasonCode of a problem. */
export const RELEASE_CHOICE = 'release';

const ICONS_BY_CHOICE = {
  [ReasonCode.PASSENGER_NO_SHOW]: 'person-remove-outline',
  [ReasonCode.VEHICLE_PROBLEM]: 'construct-outline',
  [ReasonCode.ROAD_INCIDENT]: 'warning-outline',
  [RELEASE_CHOICE]: 'close-circle-outline',
  [ReasonCode.OTHER]: 'chatbubble-ellipses-outline',
};

function isChoiceAvailable(choice, job, now) {
  if (choice === RELEASE_CHOICE) {
    return canTransition(job, { type: JobEventType.RELEASED_MANUAL, actor: Actor.DRIVER }, now);
  }
  return choice !== ReasonCode.PASSENGER_NO_SHOW || job.status !== JobStatus.PICKED_UP;
}

/** Returns the OptionList options that the status of `job` allows. */
export function listReportOptions(job, now) {
  return Object.entries(ICONS_BY_CHOICE)
    .filter(([choice]) => isChoiceAvailable(choice, job, now))
    .map(([value, icon]) => ({
      value,
      icon,
      label: value === RELEASE_CHOICE ? i18n.t('report.release') : i18n.t(`job.reasons.${value}`),
    }));
}

/** Returns the event fields for `choice` and the typed `reason`. */
export function buildReportEvent({ choice, reason }) {
  return choice === RELEASE_CHOICE
    ? { type: JobEventType.RELEASED_MANUAL, reason }
    : { type: JobEventType.PROBLEM, reasonCode: choice, reason };
}
