import { Actor, canTransition, findOverlappingJob, JobEventType, JobStatus } from '@kerbline/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/ui';
import { useActiveJobs } from '../../../../hooks/useDriverJobs';
import { useServerNow } from '../../../../hooks/useServerNow';
import { formatAmount, formatDeadline } from '../../../../i18n/format';
import { formatRoute } from '../../../../i18n/formatJob';
import { RELEASE_CHOICE } from '../../reportProblem/reportChoices';
import { BannerAction } from '../BannerAction';

function OverlapNotice({ job, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const otherJob = findOverlappingJob(job, useActiveJobs().data ?? []);
  if (!otherJob) {
    return null;
  }
  const time = formatDeadline(otherJob.pickupAt, otherJob.tz, now);
  return (
    <Banner
      tone="danger"
      icon="git-compare-outline"
      title={t('jobNotices.overlapTitle')}
      message={t('jobNotices.overlap', { route: formatRoute(otherJob), time })}
      onPress={() => navigation.push('Job', { jobId: otherJob.id })}
    />
  );
}

function ChangedTermsNotice({ job, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDelayed = job.events?.some(({ type }) => type === JobEventType.DELAYED);
  const time = formatDeadline(job.pickupAt, job.tz, now);
  const fee = formatAmount(job.fee, job.currency);
  return (
    <Banner
      icon={isDelayed ? 'time-outline' : 'create-outline'}
      title={isDelayed ? t('jobNotices.delayedTitle', { time }) : t('jobNotices.changedTitle')}
      message={isDelayed ? t('jobNotices.delayed') : t('jobNotices.changed')}
    >
      {Boolean(job.termsChangedAt) && (
        <BannerAction
          label={job.fee > 0 ? t('jobNotices.refundableRelease', { fee }) : t('report.release')}
          onPress={() => navigation.navigate('ReportProblem', { jobId: job.id, initialChoice: RELEASE_CHOICE })}
        />
      )}
    </Banner>
  );
}

/** What the poster changed after the driver took `job`, for as long as the driver can still release it. */
export function ChangeNotices({ job }) {
  const now = useServerNow();
  const isEdited = job.status === JobStatus.TAKEN && job.events?.some(({ type }) => type === JobEventType.EDITED);
  const canRelease = canTransition(job, { type: JobEventType.RELEASED_MANUAL, actor: Actor.DRIVER }, now);
  if (!canRelease || !(job.termsChangedAt || isEdited)) {
    return null;
  }
  return (
    <>
      <ChangedTermsNotice job={job} now={now} />
      <OverlapNotice job={job} now={now} />
    </>
  );
}
