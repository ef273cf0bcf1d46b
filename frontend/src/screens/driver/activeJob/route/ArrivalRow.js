import { addMinutes, getLocalTime } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row, Typography } from '../../../../components/ui';
import { useAdapters } from '../../../../context/AdaptersContext';
import { useIsNarrowLayout } from '../../../../hooks/useIsNarrowLayout';
import { usePermission } from '../../../../hooks/usePermission';
import { useServerNow } from '../../../../hooks/useServerNow';
import { formatDuration, joinDetails } from '../../../../i18n/format';
import { formatRouteDistance } from '../../../../i18n/formatJob';
import { PermissionStatus } from '../../../../services/permissionStatus';
import { CONTROL_HEIGHT } from '../../../../theme';
import { NavigationButton } from './NavigationButton';

const ARRIVAL_DISTANCE_KM = 0.1;

function ArrivalEstimate({ job, progress }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const { status } = usePermission(useAdapters().location);

  if (!progress) {
    return (
      <Typography variant="small" color="textSecondary">
        {status === PermissionStatus.GRANTED ? t('activeJob.locating') : t('activeJob.noArrivalTime')}
      </Typography>
    );
  }
  if (progress.distanceKm < ARRIVAL_DISTANCE_KM) {
    return <Typography variant="heading3">{t('activeJob.arrived')}</Typography>;
  }
  return (
    <>
      <Row align="baseline">
        <Typography variant="amountTotal">{getLocalTime(addMinutes(now, progress.durationMinutes), job.tz)}</Typography>
        <Typography variant="sectionLabel" color="textSecondary">
          {t('activeJob.eta')}
        </Typography>
      </Row>
      <Typography variant="small" color="textSecondary">
        {joinDetails(formatDuration(progress.durationMinutes), formatRouteDistance(progress))}
      </Typography>
    </>
  );
}

/** The arrival time and remaining distance of `progress`, beside "Open navigation". */
export function ArrivalRow({ job, progress }) {
  const isNarrow = useIsNarrowLayout();
  return (
    <Column gap="sm" style={!isNarrow && styles.horizontal}>
      <Column isFlexible={!isNarrow}>
        <ArrivalEstimate job={job} progress={progress} />
      </Column>
      <NavigationButton job={job} isCompact style={styles.button} />
    </Column>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  button: { minHeight: CONTROL_HEIGHT },
});
