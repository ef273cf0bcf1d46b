import { StyleSheet } from 'react-native';
import { JobNotes, JobTimeline } from '../../../components/job';
import { Card, Divider } from '../../../components/ui';
import { SPACING } from '../../../theme';
import { NavigationButton } from './route/NavigationButton';
import { WholeRouteMap } from './route/WholeRouteMap';
import { NetEarningsCard } from './NetEarningsCard';
import { PassengerRow } from './PassengerRow';
import { TripStops } from './TripStops';

/** The details of a job before the passenger is on board. */
export function TripCards({ job }) {
  return (
    <>
      <Card>
        <TripStops job={job} />
        <Divider />
        <PassengerRow job={job} />
      </Card>
      <JobNotes job={job} />
      <NetEarningsCard job={job} />
      <Card isFlush>
        <WholeRouteMap job={job} style={styles.map} />
        <NavigationButton job={job} isCompact style={styles.navigationButton} />
      </Card>
      <JobTimeline job={job} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 232 },
  navigationButton: { margin: SPACING.md },
});
