import { getDropoffPoint, isUrgent } from '@kerbline/domain';
import { buildStopMarkers, VehicleMarker } from '../../../components/map';
import { i18n } from '../../../i18n';
import { formatAmount, joinDetails } from '../../../i18n/format';
import { formatRoute } from '../../../i18n/formatJob';
import { PricePin } from './PricePin';

const Z_INDEX_BY_VARIANT = { default: 3, urgent: 4, selected: 5 };

function getPinVariant(jobs, selectedJob) {
  if (jobs.includes(selectedJob)) {
    return 'selected';
  }
  return jobs.some(isUrgent) ? 'urgent' : 'default';
}

function buildPinMarker(pin, selectedJob, onPinPress) {
  const job = pin.jobs.includes(selectedJob) ? selectedJob : pin.jobs[0];
  const price = formatAmount(job.earnings, job.currency, { isCompact: true });
  const count = pin.jobs.length;
  const variant = getPinVariant(pin.jobs, selectedJob);
  return {
    id: `${job.id}:${price}:${count}:${variant}`,
    point: pin.point,
    anchor: { x: 0.5, y: 1 },
    zIndex: Z_INDEX_BY_VARIANT[variant],
    label:
      count > 1
        ? joinDetails(`${price} +${count - 1}`, i18n.t('job.jobCount', { count }), job.pickupArea)
        : joinDetails(price, formatRoute(job)),
    element: <PricePin price={price} otherJobCount={count - 1} variant={variant} />,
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
