import { JobTimeline } from '../../../components/job';
import { NavigationHeader, ScrollScreen } from '../../../components/ui';

export function TransferStatusScreen({ job, query }) {
  return (
    <ScrollScreen header={<NavigationHeader />} onRefresh={query.refetch}>
      <JobTimeline job={job} />
    </ScrollScreen>
  );
}
