import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../../components/form';
import { EvidencePhotoList, JobStatusBadge, JobTimeline } from '../../../components/job';
import {
  Banner,
  ConnectivityBanner,
  ErrorState,
  ListSkeleton,
  NavigationHeader,
  Row,
  ScrollScreen,
} from '../../../components/ui';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useServerNow } from '../../../hooks/useServerNow';
import { formatPickupTime, formatRoute } from '../../../i18n/formatJob';
import { DriverCard } from './DriverCard';
import { findStatusNotice } from './statusNotices';
import { TrackingCard } from './TrackingCard';
import { TransferActionList } from './TransferActionList';
import { TripCard } from './TripCard';
import { useTransferActions } from './useTransferActions';

/** A job from a cached list has no events until its detail is loaded. */
function JobHistory({ job, query }) {
  if (!job.events) {
    return query.isFetchedAfterMount ? <ErrorState isCompact onRetry={query.refetch} /> : <ListSkeleton rowCount={2} />;
  }
  return (
    <>
      <JobTimeline job={job} />
      <EvidencePhotoList job={job} />
    </>
  );
}

export function TransferStatusScreen({ job, query }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const { primaryAction, otherActions, OpenSheet, closeSheet } = useTransferActions(job, now);
  const notice = findStatusNotice(job, now);
  const isNarrow = useIsNarrowLayout();

  const statusBadge = <JobStatusBadge isOutlined status={job.status} />;
  const header = (
    <NavigationHeader title={formatPickupTime(job, now)} subtitle={formatRoute(job)}>
      {!isNarrow && statusBadge}
    </NavigationHeader>
  );
  const footer = primaryAction && (
    <SubmitButton
      variant={primaryAction.isDestructive ? 'danger' : 'primary'}
      label={primaryAction.label}
      icon={primaryAction.icon}
      isBusy={primaryAction.isBusy}
      onPress={primaryAction.onPress}
    />
  );
  return (
    <ScrollScreen header={header} footer={footer} onRefresh={query.refetch}>
      {isNarrow && <Row>{statusBadge}</Row>}
      <ConnectivityBanner query={query} message={t('posted.offlineMessage')} />
      {notice && <Banner {...notice} />}
      <TrackingCard job={job} now={now} />
      {job.driver && <DriverCard job={job} />}
      <JobHistory job={job} query={query} />
      <TripCard job={job} />
      <TransferActionList actions={otherActions} />
      {OpenSheet && <OpenSheet job={job} now={now} onClose={closeSheet} />}
    </ScrollScreen>
  );
}
