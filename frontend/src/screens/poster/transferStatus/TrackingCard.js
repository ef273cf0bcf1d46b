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
import { Card, Row, Typography } from '../../../components/ui';
import { formatAge, formatDuration } from '../../../i18n/format';
import { formatRouteDistance } from '../../../i18n/formatJob';
import { SPACING } from '../../../theme';

// The phone reports about every 15 s, so an older position means that it lost its signal or permission.
const STALE_LOCATION_MINUTES = 5;

function listMismatchCircles(job) {
  if (!job.mismatchEventType) {
    return [];
  }
  const center = job.mismatchEventType === JobEventType.PICKED_UP ? getPickupPoint(job) : getDropoffPoint(job);
  return [{ id: job.mismatchEventType, center, radiusMeters: LOCATION_TOLERANCE_METERS }];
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
  return (
    <Card isFlush>
      <RouteMap
        job={job}
        driverPoint={lastLocation && { lat: lastLocation.lat, lng: lastLocation.lng }}
        circles={listMismatchCircles(job)}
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
