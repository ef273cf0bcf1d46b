import {
  getConfirmationDeadline,
  getMinutesBetween,
  isAwaitingConfirmation,
  isConfirmationOpen,
  isInLastHour,
  MINUTES_PER_HOUR,
  MS_PER_SECOND,
} from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Card, Icon, Row, Typography } from '../../../components/ui';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServerNow } from '../../../hooks/useServerNow';
import { formatAmount, formatDuration } from '../../../i18n/format';
import { formatConfirmationDeadline } from '../../../i18n/formatJob';
import { createThemedStyles, RADIUS, SPACING } from '../../../theme';
import { padTwoDigits, splitDuration } from './timerDigits';

function CountdownPart({ digits, unit }) {
  const isNarrow = useIsNarrowLayout();
  return (
    <Row align="baseline">
      <Typography variant={isNarrow ? 'monoLarge' : 'monoDisplay'}>{digits}</Typography>
      <Typography variant="stopTitle" color="warningText">
        {unit}
      </Typography>
    </Row>
  );
}

/** The bar empties during the last hour. */
function Countdown({ job, now }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const remainingMinutes = Math.max(0, getMinutesBetween(now, getConfirmationDeadline(job)));
  const { hours, minutes, seconds } = splitDuration(remainingMinutes);
  const label = t('confirmation.timeLeft', { duration: formatDuration(Math.floor(remainingMinutes)) });
  return (
    <>
      <Row accessible role="timer" aria-label={label} gap="lg" isWrapping>
        {hours > 0 ? (
          <>
            <CountdownPart digits={hours} unit={t('confirmation.hours')} />
            <CountdownPart digits={padTwoDigits(minutes)} unit={t('confirmation.minutesLeft')} />
          </>
        ) : (
          <>
            <CountdownPart digits={minutes} unit={t('confirmation.minutes')} />
            <CountdownPart digits={padTwoDigits(seconds)} unit={t('confirmation.secondsLeft')} />
          </>
        )}
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${Math.min(1, remainingMinutes / MINUTES_PER_HOUR) * 100}%` }]} />
      </View>
    </>
  );
}

/** The deadline of an unconfirmed job, and what missing it costs. Renders nothing for a confirmed one. */
export function ConfirmationCard({ job }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useServerNow(MS_PER_SECOND);
  const isOnline = useIsOnline();
  if (!isAwaitingConfirmation(job)) {
    return null;
  }
  const deadline = formatConfirmationDeadline(job, now);
  const title = t('job.confirmBy', { deadline });
  const consequence =
    job.fee > 0
      ? t('confirmation.consequence', { deadline, fee: formatAmount(job.fee, job.currency) })
      : t('confirmation.consequenceWithoutFee', { deadline });

  if (isInLastHour(job, now)) {
    return (
      <Banner
        tone="danger"
        icon="alarm-outline"
        title={t('confirmation.missedTitle')}
        message={`${consequence} ${t('confirmation.missed')}`}
      />
    );
  }
  if (!isConfirmationOpen(job, now)) {
    return <Banner tone="primary" icon="alarm-outline" title={title} message={consequence} />;
  }
  return (
    <>
      {job.isConfirmationQueued && (
        <Banner
          tone={isOnline ? 'warning' : 'danger'}
          icon="alert-circle-outline"
          title={t('timeline.notConfirmedYet')}
          message={t('confirmation.queued', { deadline })}
        />
      )}
      <Card tone="warning" style={styles.card}>
        <Row>
          <Icon name="alarm-outline" size={16} color="warningText" />
          <Typography role="heading" variant="sectionLabel" color="warningText" style={styles.title}>
            {title}
          </Typography>
        </Row>
        <Countdown job={job} now={now} />
        <Typography color="warningText">{consequence}</Typography>
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: SPACING.lg + SPACING.xs, backgroundColor: colors.warningFill },
  title: { flex: 1 },
  track: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.warningBorder },
  bar: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.warningText },
}));
