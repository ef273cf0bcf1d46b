import { JobDetailScreen } from '../jobDetail/JobDetailScreen';

export function DriverJobScreen({ job, query }) {
  return <JobDetailScreen job={job} query={query} />;
}
