import {
  getDropoffPoint,
  getLocalTime,
  getMinutesBetween,
  getPickupPoint,
  isUnderway,
  JobEventType,
  LOCATION_TOLERANCE_METERS,
} from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RouteMap } from '../../../components/map';
import { listBoundingPoints } from '../../../components/place/boundingPoints';
import { Card, Row, Typography } from '../../../components/ui';
import { formatAge, formatDuration } from '../../../i18n/format';
import { formatRouteDistance } from '../../../i18n/formatJob';
import { SPACING } from '../../../theme';

// The phone reports about every 15 s, so an older position means that it lost its signal or permission.
const STALE_LOCATION_MINUTES = 5;

/** Returns map props that draw the tolerance around the stop of a location mismatch, and frame it with the driver. */
function buildMismatchMapProps(job, driverPoint) {
  const center = job.mismatchEventType === JobEventType.PICKED_UP ? getPickupPoint(job) : getDropoffPoint(job);
  const circles = [{ id: job.mismatchEventType, center, radiusMeters: LOCATION_TOLERANCE_METERS }];
  if (!driverPoint) {
    return { circles };
  }
  const fitPoints = [driverPoint, ...listBoundingPoints(center, LOCATION_TOLERANCE_METERS / 1000)];
  return { circles, fitPoints, fitKey: JSON.stringify(fitPoints) };
}

function MapCaption({ title, detail, color }) {
  return (
    <Row isWrapping justify="space-between" style={styles.caption}>
      <Typography variant="smallSemibold" color={color}>
        {title}
      </Typography>
      <Typography variant="small" color="textSecondary">
        {detail}
      </Typography>
    </Row>
  );
}

function LocationCaption({ job, now }) {
  const { t } = useTranslation();
  if (!job.lastLocation) {
    return <MapCaption title={t('transfer.noLocation')} color="textSecondary" />;
  }
  const { at } = job.lastLocation;
  return (
    <MapCaption
      title={t('transfer.lastLocation', { age: formatAge(at, now) })}
      detail={t('transfer.recordedAt', { time: getLocalTime(at, job.tz) })}
      color={getMinutesBetween(at, now) >= STALE_LOCATION_MINUTES ? 'warningText' : 'text'}
    />
  );
}

/** The route map, with the driver's last location while the job is underway. */
export function TrackingCard({ job, now }) {
  const isTracked = isUnderway(job);
  const lastLocation = isTracked ? job.lastLocation : null;
  const driverPoint = lastLocation && { lat: lastLocation.lat, lng: lastLocation.lng };
  return (
    <Card isFlush>
      <RouteMap
        job={job}
        driverPoint={driverPoint}
        {...(job.mismatchEventType && buildMismatchMapProps(job, driverPoint))}
        style={styles.map}
      />
      {isTracked ? (
        <LocationCaption job={job} now={now} />
      ) : (
        <MapCaption title={formatRouteDistance(job)} detail={formatDuration(job.durationMinutes)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 220 },
  caption: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
