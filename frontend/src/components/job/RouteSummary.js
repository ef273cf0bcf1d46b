import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { Column, Row } from '../ui';
import { PickupTime } from './PickupTime';
import { RouteStop } from './RouteStop';

/** The top of a job card: pickup time, the two areas and a `trailing` element. Children go under the areas. */
export function RouteSummary({ job, trailing, children }) {
  const isNarrow = useIsNarrowLayout();
  const time = <PickupTime job={job} />;
  const areas = (
    <Column isFlexible={!isNarrow}>
      <RouteStop title={job.pickupArea} gap={6} />
      <RouteStop isDropoff title={job.dropoffArea} />
      {children}
    </Column>
  );

  if (isNarrow) {
    return (
      <Column gap="xs">
        <Row justify="space-between" align="flex-start">
          {time}
          {trailing}
        </Row>
        {areas}
      </Column>
    );
  }
  return (
    <Row align="flex-start">
      {time}
      {areas}
      {trailing}
    </Row>
  );
}
