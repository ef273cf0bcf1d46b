import { StyleSheet } from 'react-native';
import { RouteMap } from '../../../components/map';
import { Card, Divider } from '../../../components/ui';
import { SPACING } from '../../../theme';
import { NavigationButton } from './route/NavigationButton';
import { SharingBadge } from './route/SharingBadge';
import { PassengerRow } from './PassengerRow';
import { TripStops } from './TripStops';

/** The stops, the passenger and the route, before the passenger is on board. */
export function TripCards({ job }) {
  return (
    <>
      <Card>
        <TripStops job={job} />
        <Divider />
        <PassengerRow job={job} />
      </Card>
      <Card isFlush>
        <RouteMap job={job} style={styles.map}>
          <SharingBadge job={job} />
        </RouteMap>
        <NavigationButton job={job} isCompact style={styles.navigationButton} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 200 },
  navigationButton: { margin: SPACING.md },
});
