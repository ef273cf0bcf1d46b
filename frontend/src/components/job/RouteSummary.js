import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { Column, Row } from '../ui';
import { PickupTime } from './PickupTime';
import { RouteStop } from './RouteStop';

/** The top of a job card: pickup time, the two areas and a `trailing` element. */
export function RouteSummary({ job, trailing, isTrailingWide }) {
  const isStacked = useIsNarrowLayout() || isTrailingWide;
  const time = <PickupTime job={job} />;
  const areas = (
    <Column isFlexible={!isStacked}>
      <RouteStop title={job.pickupArea} maxTitleLineCount={2} gap={6} />
      <RouteStop isDropoff title={job.dropoffArea} maxTitleLineCount={2} />
    </Column>
  );

  if (isStacked) {
    return (
      <Column gap="xs">
        <Row justify="space-between" align="flex-start" isWrapping>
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
