import { getMinutesUntilPickup, isAtRisk, JobEventType, JobStatus, ReasonCode } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { Banner, ConnectivityBanner } from '../../../../components/ui';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useUnsentItemCount } from '../../../../hooks/useOfflineQueue';
import { useServerNow } from '../../../../hooks/useServerNow';
import { formatTime, joinDetails, joinSentences } from '../../../../i18n/format';
import { formatPosterName } from '../../../../i18n/formatJob';
import { findQueuedEvent } from '../../../../offline/applyQueuedEvents';
import { describeFeeRisk } from '../../reportProblem/describeFeeRisk';
import { QueueStatusBanner } from '../QueueStatusBanner';
import { ChangeNotices } from './ChangeNotices';

function ConnectionNotice({ job, query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const unsentCount = useUnsentItemCount(job.id);
  if (isOnline) {
    return <ConnectivityBanner query={query} />;
  }
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t('common.offline')}
      message={unsentCount > 0 ? t('queue.unsent', { count: unsentCount }) : t('jobNotices.offline')}
    />
  );
}

function ProblemNotice({ job }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const poster = formatPosterName(job);
  const isUnsent = Boolean(findQueuedEvent(job, JobEventType.PROBLEM));
  const message = joinSentences(
    isUnsent ? t('jobNotices.problemUnsent', { poster }) : t('jobNotices.problem', { poster }),
    describeFeeRisk(job, job.problemReasonCode, now),
  );
  const reason = job.problemReasonCode !== ReasonCode.OTHER && t(`job.reasons.${job.problemReasonCode}`);
  return (
    <Banner
      tone="danger"
      icon="warning-outline"
      title={isUnsent ? t('jobNotices.problemUnsentTitle') : joinDetails(t('jobNotices.problemTitle'), reason)}
      message={message}
    />
  );
}

function AtRiskNotice({ job }) {
  const { t } = useTranslation();
  const now = useServerNow();
  if (!isAtRisk(job, now)) {
    return null;
  }
  const isLate = getMinutesUntilPickup(job, now) <= 0;
  const values = { time: formatTime(job.pickupAt, job.tz), poster: formatPosterName(job) };
  return (
    <Banner
      tone="danger"
      icon="alarm-outline"
      title={isLate ? t('jobNotices.lateTitle') : t('jobNotices.atRiskTitle')}
      message={isLate ? t('jobNotices.late', values) : t('jobNotices.atRisk', values)}
    />
  );
}

/** The banners about an active job's connection, problem, queued items, lateness and changes. */
export function JobNotices({ job, query }) {
  const hasProblem = job.status === JobStatus.PROBLEM;
  const isOnline = useIsOnline();
  return (
    <>
      <ConnectionNotice job={job} query={query} />
      {hasProblem && <ProblemNotice job={job} />}
      <QueueStatusBanner jobId={job.id} isPendingHidden={!(hasProblem && isOnline)} />
      <AtRiskNotice job={job} />
      <ChangeNotices job={job} />
    </>
  );
}
