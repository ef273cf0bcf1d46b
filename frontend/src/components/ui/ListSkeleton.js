import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../theme';
import { Column } from './Column';
import { ListCard } from './ListCard';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

/** The loading state of a ListCard. Children are Skeleton blocks above it. */
export function ListSkeleton({ rowCount = 4, children }) {
  return (
    <SkeletonGroup>
      {children}
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Skeleton width={40} height={40} radius={RADIUS.tile} />
            <Column isFlexible gap="sm">
              <Skeleton width="70%" />
              <Skeleton width="45%" height={12} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.lg },
});
