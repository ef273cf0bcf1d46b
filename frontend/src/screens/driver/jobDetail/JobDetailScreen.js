import { JobStatus } from '@kerbline/domain';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import {
  EvidencePhotoList,
  getPoolRibbonTone,
  JobNotes,
  JobStatusBadge,
  JobTimeline,
  PoolRibbon,
  RouteStops,
  TripFacts,
} from '../../../components/job';
import { RouteMap } from '../../../components/map';
import { Column, ConnectivityBanner, Row, Typography, useScreenInsets, useScrollProps } from '../../../components/ui';
import { useServerNow } from '../../../hooks/useServerNow';
import { formatDuration, joinDetails } from '../../../i18n/format';
import { formatPickupTime, formatPosterName, formatRouteDistance } from '../../../i18n/formatJob';
import { CONTROL_HEIGHT, createThemedStyles, RADIUS, SPACING } from '../../../theme';
import { EarningsBreakdown } from './EarningsBreakdown';
import { JobDetailHeader } from './JobDetailHeader';
import { TakeJobFooter } from './TakeJobFooter';

const MAP_HEIGHT_RATIO = 0.43;
const RIBBON_HEIGHT = 42;
const LABEL_HEIGHT = 56;
const BACK_BUTTON_CLEARANCE = 128;

/** An open job that a driver can take, or a finished one, read-only. `notice` is shown above its details. */
export function JobDetailScreen({ job, query, notice }) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const { height } = useWindowDimensions();
  const { refreshControl } = useScrollProps({ onRefresh: query.refetch, progressViewOffset: insets.top });
  const now = useServerNow();
  const [isMapScrolledAway, setIsMapScrolledAway] = useState(false);
  const isOpen = job.status === JobStatus.OPEN;
  // A former driver gets no `driverId`, and would take the next driver's progress for their own.
  const isStatusShown = isOpen || job.status === JobStatus.CANCELLED || Boolean(job.driverId);
  const bottomInsetStyle = { paddingBottom: insets.bottom };
  const mapHeight = height * MAP_HEIGHT_RATIO - (getPoolRibbonTone(job) ? RIBBON_HEIGHT : 0);

  function handleScroll({ nativeEvent }) {
    setIsMapScrolledAway(nativeEvent.contentOffset.y > mapHeight - RADIUS.sheet - insets.top - CONTROL_HEIGHT);
  }

  return (
    <View style={[styles.screen, isOpen && bottomInsetStyle]}>
      <ScrollView
        contentContainerStyle={!isOpen && bottomInsetStyle}
        tabIndex={0}
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        <RouteMap
          job={job}
          padding={{ top: insets.top + LABEL_HEIGHT, bottom: RADIUS.sheet + LABEL_HEIGHT, left: BACK_BUTTON_CLEARANCE }}
          attributionInset={RADIUS.sheet}
          style={{ height: mapHeight }}
        />
        <View style={styles.sheet}>
          <PoolRibbon job={job} style={styles.ribbon} />
          <Column gap="lg" style={styles.details}>
            {notice}
            <Column gap="xs">
              <Row justify="space-between" isWrapping>
                <Typography role="heading" variant="heading1" style={styles.title}>
                  {formatPickupTime(job, now)}
                </Typography>
                {isStatusShown && <JobStatusBadge status={job.status} />}
              </Row>
              <Typography variant="small" color="textSecondary">
                {joinDetails(formatRouteDistance(job), formatDuration(job.durationMinutes), formatPosterName(job))}
              </Typography>
            </Column>
            <ConnectivityBanner query={query} />
            <RouteStops job={job} />
            <TripFacts job={job} />
            <EarningsBreakdown job={job} />
            <JobNotes job={job} />
            <JobTimeline job={job} />
            <EvidencePhotoList job={job} />
          </Column>
        </View>
      </ScrollView>
      <JobDetailHeader title={formatPickupTime(job, now)} isOpaque={isMapScrolledAway} />
      {isOpen && <TakeJobFooter job={job} now={now} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  sheet: {
    marginTop: -RADIUS.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0px -1px 0px ${colors.border}`,
  },
  ribbon: { paddingVertical: SPACING.md },
  details: { padding: SPACING.lg, paddingTop: 20 },
  title: { flexShrink: 1 },
}));
