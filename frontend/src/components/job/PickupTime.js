import { getLocalTime } from '@kerbline/domain';
import { StyleSheet } from 'react-native';
import { findForeignZoneName } from '../../i18n/format';
import { Column, Typography } from '../ui';

/** The time column of a job row. It names the job's zone on a phone in another zone. */
export function PickupTime({ job }) {
  const zoneName = findForeignZoneName(job.pickupAt, job.tz);
  return (
    <Column style={styles.time}>
      <Typography variant="stopTitle">{getLocalTime(job.pickupAt, job.tz)}</Typography>
      {zoneName && (
        <Typography variant="caption" color="textSecondary">
          {zoneName}
        </Typography>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 54 },
});
