import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorState,
  ListSkeleton,
  NavigationHeader,
  ScrollScreen,
  Skeleton,
} from '../components/ui';
import { useJob } from '../hooks/useJob';
import { useCurrentUser } from '../hooks/useProfile';
import { DriverJobScreen } from './driver/activeJob/DriverJobScreen';
import { FeeSheetProvider } from './driver/jobDetail/FeeSheetProvider';
import { TransferStatusScreen } from './poster/transferStatus/TransferStatusScreen';

function MissingJobContent({ job, query, onBack }) {
  const { t } = useTranslation();
  if (job === null) {
    return (
      <EmptyState icon="time-outline" title={t('job.unavailableTitle')} message={t('job.unavailableMessage')}>
        <Button label={t('job.seeOtherJobs')} onPress={onBack} />
      </EmptyState>
    );
  }
  if (query.isFetched) {
    return <ErrorState onRetry={query.refetch} />;
  }
  return (
    <ListSkeleton rowCount={3}>
      <Skeleton height={200} />
    </ListSkeleton>
  );
}

function JobContent({ jobId, onBack }) {
  const user = useCurrentUser();
  const { job, query } = useJob(jobId);

  if (!job) {
    return (
      <ScrollScreen header={<NavigationHeader />}>
        <MissingJobContent job={job} query={query} onBack={onBack} />
      </ScrollScreen>
    );
  }
  const RoleScreen = job.posterId === user.id ? TransferStatusScreen : DriverJobScreen;
  return <RoleScreen key={job.id} job={job} query={query} />;
}

/** Every link to a job opens this route. It loads the job and shows the screen for the user's relation to it. */
export function JobScreen({ navigation, route }) {
  return (
    <FeeSheetProvider>
      <JobContent jobId={route.params.jobId} onBack={navigation.goBack} />
    </FeeSheetProvider>
  );
}
