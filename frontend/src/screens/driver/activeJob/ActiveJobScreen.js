import { getStageStatus, JobStatus } from '@kerbline/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { EvidencePhotoList, JobStatusBadge } from '../../../components/job';
import { NavigationHeader, ScrollScreen } from '../../../components/ui';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useServerNow } from '../../../hooks/useServerNow';
import { formatPickupTime, formatPosterName } from '../../../i18n/formatJob';
import { ConfirmationCard } from './ConfirmationCard';
import { EnRouteLayout } from './EnRouteLayout';
import { JobNotices } from './notices/JobNotices';
import { PermissionNotices } from './notices/PermissionNotices';
import { UnsentStageNotice } from './notices/UnsentStageNotice';
import { OnBoardCards } from './OnBoardCards';
import { ReturnJobList } from './ReturnJobList';
import { StageFooter } from './StageFooter';
import { TripCards } from './TripCards';
import { useStageRecorder } from './useStageRecorder';

function OverviewHeader({ job, isOnBoard }) {
  const { t } = useTranslation();
  const title = formatPickupTime(job, useServerNow());
  const isNarrow = useIsNarrowLayout();

  if (isNarrow) {
    return <NavigationHeader title={title} subtitle={t(`job.statuses.${job.status}`)} />;
  }
  return (
    <NavigationHeader title={title} subtitle={isOnBoard ? job.passengerName : formatPosterName(job)}>
      <JobStatusBadge isOutlined status={job.status} />
    </NavigationHeader>
  );
}

function OverviewLayout({ job, query, footer }) {
  const scrollRef = useRef(null);
  const isOnBoard = getStageStatus(job) === JobStatus.PICKED_UP;

  // What a new status asks of the driver is at the top.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [job.status, job.isConfirmationQueued]);

  return (
    <ScrollScreen
      header={<OverviewHeader job={job} isOnBoard={isOnBoard} />}
      footer={footer}
      scrollRef={scrollRef}
      onRefresh={query.refetch}
    >
      <UnsentStageNotice job={job} />
      <JobNotices job={job} query={query} />
      <ConfirmationCard job={job} />
      <PermissionNotices job={job} />
      {isOnBoard ? <OnBoardCards job={job} /> : <TripCards job={job} />}
      <EvidencePhotoList job={job} />
      <ReturnJobList job={job} />
    </ScrollScreen>
  );
}

/** The driver's own unfinished job. On the way to the pickup the map fills the screen. */
export function ActiveJobScreen({ job, query }) {
  const stageRecorder = useStageRecorder(job);
  const footer = <StageFooter job={job} stageRecorder={stageRecorder} />;

  if (job.status === JobStatus.EN_ROUTE) {
    return <EnRouteLayout job={job} query={query} stageRecorder={stageRecorder} footer={footer} />;
  }
  return <OverviewLayout job={job} query={query} footer={footer} />;
}
