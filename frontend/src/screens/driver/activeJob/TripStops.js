import { getLocalTime } from '@kerbline/domain';
import { StyleSheet } from 'react-native';
import { RouteStops } from '../../../components/job';
import { Typography } from '../../../components/ui';
import { formatRouteDistance } from '../../../i18n/formatJob';

export function TripStops({ job }) {
  return (
    <RouteStops
      job={job}
      gap={20}
      pickupTrailing={<Typography variant="heading3">{getLocalTime(job.pickupAt, job.tz)}</Typography>}
      dropoffTrailing={
        <Typography variant="small" color="textSecondary" align="right" style={styles.distance}>
          {formatRouteDistance(job)}
        </Typography>
      }
    />
  );
}

const styles = StyleSheet.create({
  distance: { maxWidth: '35%', marginTop: 2 },
});
