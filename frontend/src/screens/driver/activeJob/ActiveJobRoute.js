import { isActive } from '@kerbline/domain';
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useJob } from '../../../hooks/useJob';
import { useQueuedJob } from '../../../hooks/useOfflineQueue';
import { useCurrentUser } from '../../../hooks/useProfile';

/** Renders `screen` with the route's parameters and its `job`, and closes once the driver no longer has that job. */
export function ActiveJobRoute({ screen: ScreenComponent }) {
  const navigation = useNavigation();
  const { jobId, ...parameters } = useRoute().params;
  const isFocused = useIsFocused();
  const user = useCurrentUser();
  const job = useQueuedJob(useJob(jobId).job);
  const hasJob = job?.driverId === user.id && isActive(job);

  useEffect(() => {
    if (!hasJob && isFocused) {
      navigation.goBack();
    }
  }, [hasJob, isFocused, navigation]);

  return hasJob ? <ScreenComponent job={job} {...parameters} /> : null;
}
