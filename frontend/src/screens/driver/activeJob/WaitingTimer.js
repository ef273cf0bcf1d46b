import { getLocalTime, getMinutesBetween, JobEventType, MS_PER_SECOND } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { Button, Icon, Row, Typography } from '../../../components/ui';
import { useServerNow } from '../../../hooks/useServerNow';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme';
import { formatStopwatch } from './timerDigits';

function Stopwatch({ job }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useServerNow(MS_PER_SECOND);
  return (
    <Row style={styles.stopwatch}>
      <Icon name="hourglass-outline" color="primaryText" />
      <Typography variant="bodySemibold" color="primaryText" style={styles.label}>
        {t('activeJob.waitingSince', { time: getLocalTime(job.waitingSince, job.tz) })}
      </Typography>
      <Typography role="timer" variant="mono" color="primaryText">
        {formatStopwatch(getMinutesBetween(job.waitingSince, now))}
      </Typography>
    </Row>
  );
}

/** The optional "I'm at the pickup" button, and then the time waited. */
export function WaitingTimer({ job, stageRecorder }) {
  const { t } = useTranslation();
  if (job.waitingSince) {
    return <Stopwatch job={job} />;
  }
  return (
    <Button
      isCompact
      variant="outline"
      icon="location-outline"
      label={t('activeJob.actions.at_pickup')}
      onPress={() => stageRecorder.recordStage(JobEventType.AT_PICKUP)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  stopwatch: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.input,
    backgroundColor: colors.primaryFill,
  },
  label: { flex: 1 },
}));
