import { getDropoffPoint, isUrgent } from '@kerbline/domain';
import { buildStopMarkers, VehicleMarker } from '../../../components/map';
import { i18n } from '../../../i18n';
import { formatAmount, joinDetails } from '../../../i18n/format';
import { formatRoute } from '../../../i18n/formatJob';
import { PricePin } from './PricePin';

const Z_INDEX_BY_VARIANT = { default: 3, urgent: 4, selected: 5 };

function getPinVariant(jobs, selectedJob) {
  if (jobs.some(({ id }) => id === selectedJob?.id)) {
    return 'selected';
  }
  return jobs.some(isUrgent) ? 'urgent' : 'default';
}

function buildPinMarker(pin, selectedJob, onPinPress) {
  const [firstJob] = pin.jobs;
  const isCluster = pin.jobs.length > 1;
  const text = isCluster
    ? i18n.t('job.jobCount', { count: pin.jobs.length })
    : formatAmount(firstJob.earnings, firstJob.currency, { isCompact: true });
  const variant = getPinVariant(pin.jobs, selectedJob);
  return {
    id: `${firstJob.id}:${text}:${variant}`,
    point: pin.point,
    anchor: { x: 0.5, y: 1 },
    zIndex: Z_INDEX_BY_VARIANT[variant],
    label: joinDetails(text, isCluster ? firstJob.pickupArea : formatRoute(firstJob)),
    element: <PricePin label={text} variant={variant} />,
    onPress: () => onPinPress(pin),
  };
}

/** Returns the pool map's markers: the pins, the selected job's drop-off and the driver's position. */
export function buildPoolMarkers({ pins, selectedJob, position, onPinPress }) {
  return [
    ...pins.map((pin) => buildPinMarker(pin, selectedJob, onPinPress)),
    ...(selectedJob ? buildStopMarkers({ point: getDropoffPoint(selectedJob), isDropoff: true }) : []),
    ...(position ? [{ id: 'driver', point: position, zIndex: 1, element: <VehicleMarker /> }] : []),
  ];
}
