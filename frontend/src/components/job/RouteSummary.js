import { getLocalTime } from '@kerbline/domain';
import { StyleSheet } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { findForeignZoneName } from '../../i18n/format';
import { Column, Row, Typography } from '../ui';
import { RouteStop } from './RouteStop';

/** The top of a job card: pickup time, the two areas and a `trailing` element. Children go under the areas. */
export function RouteSummary({ job, trailing, children }) {
  const isNarrow = useIsNarrowLayout();
  const zoneName = findForeignZoneName(job.pickupAt, job.tz);

  const time = (
    <Column style={styles.time}>
      <Typography variant="stopTitle">{getLocalTime(job.pickupAt, job.tz)}</Typography>
      {zoneName && (
        <Typography variant="caption" color="textSecondary">
          {zoneName}
        </Typography>
      )}
    </Column>
  );
  const areas = (
    <Column isFlexible={!isNarrow}>
      <RouteStop title={job.pickupArea} gap={6} />
      <RouteStop isDropoff title={job.dropoffArea} />
      {children}
    </Column>
  );

  if (isNarrow) {
    return (
      <Column gap="xs">
        <Row justify="space-between" align="flex-start">
          {time}
          {trailing}
        </Row>
        {areas}
      </Column>
    );
  }
  return (
    <Row align="flex-start">
      {time}
      {areas}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 54 },
});
