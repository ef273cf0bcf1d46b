import { RouteStops } from '../../../components/job';
import { NavigationHeader, ScrollScreen } from '../../../components/ui';

export function JobDetailScreen({ job, query }) {
  return (
    <ScrollScreen header={<NavigationHeader />} onRefresh={query.refetch}>
      <RouteStops job={job} />
    </ScrollScreen>
  );
}
