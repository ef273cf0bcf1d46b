import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { JobStatusBadge, PlateBadge } from '../../../components/job';
import { Avatar, Badge, Column, Row, Touchable, Typography } from '../../../components/ui';
import { SPACING } from '../../../theme';

/** `driver.jobStatus` covers only this agency's jobs. */
export function FleetDriverItem({ driver: { displayName, vehicle, jobStatus }, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress}>
      <Row gap="md" style={styles.item}>
        <Avatar tone="neutral" name={displayName} />
        <Row isWrapping justify="space-between" style={styles.content}>
          <Column style={styles.identity}>
            <Typography variant="bodySemibold">{displayName}</Typography>
            <Row isWrapping>
              {vehicle && <PlateBadge plate={vehicle.plate} />}
              <Typography variant="small" color="textSecondary">
                {vehicle ? t(`job.vehicleClasses.${vehicle.vehicleClass}`) : t('fleet.noVehicle')}
              </Typography>
            </Row>
          </Column>
          {jobStatus ? <JobStatusBadge status={jobStatus} /> : <Badge label={t('fleet.noJob')} />}
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  content: { flex: 1 },
  identity: { flexShrink: 1, gap: 2 },
});
