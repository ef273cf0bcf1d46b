import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDriverPosition } from '../../../../hooks/useDriverPosition';
import { queryKeys } from '../../../../services/queryKeys';
import { fetchNextStopRoute } from '../../../../services/routeApi';
import { getNextStop, getRouteProgress } from './routeProgress';

/** Returns getRouteProgress for the driver's way to the next stop of `job`, or null without a position. */
export function useRouteProgress(job) {
  const position = useDriverPosition();
  const stopName = getNextStop(job).name;

  // The position is not in the key: each move is measured on the phone, and the periodic refetch plans a new route.
  const { data: plannedRoute } = useQuery({
    queryKey: queryKeys.nextStopRoute(job.id, stopName),
    queryFn: () => fetchNextStopRoute(job.id, stopName, position),
    enabled: position !== null,
  });

  return useMemo(() => {
    const { name, point } = getNextStop(job);
    return position && getRouteProgress(position, point, name === 'dropoff' ? [plannedRoute, job] : [plannedRoute]);
  }, [job, position, plannedRoute]);
}
