import { Card, Column, Divider, Row, Skeleton, SkeletonGroup } from '../ui';

function StopSkeleton({ width }) {
  return (
    <Row gap="md">
      <Skeleton width={10} height={10} />
      <Skeleton width={width} />
    </Row>
  );
}

function CardSkeleton() {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Skeleton width={48} />
        <Column isFlexible gap="md">
          <StopSkeleton width="65%" />
          <StopSkeleton width="50%" />
        </Column>
        <Column gap="md" align="flex-end">
          <Skeleton width={72} height={20} />
          <Skeleton width={56} height={12} />
        </Column>
      </Row>
      <Divider />
      <Row justify="space-between">
        <Skeleton width="55%" height={12} />
        <Skeleton width={64} height={20} />
      </Row>
    </Card>
  );
}

export function JobListSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width={148} height={12} />
      <CardSkeleton />
      <CardSkeleton />
      <Skeleton width={148} height={12} />
      <CardSkeleton />
    </SkeletonGroup>
  );
}
