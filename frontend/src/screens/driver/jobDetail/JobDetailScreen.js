import { JobStatus } from '@kerbline/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import {
  EvidencePhotoList,
  JobNotes,
  JobStatusBadge,
  JobTimeline,
  PoolRibbon,
  RouteStops,
  TripFacts,
} from '../../../components/job';
import { RouteMap } from '../../../components/map';
import {
  Column,
  ConnectivityBanner,
  IconButton,
  Row,
  Typography,
  useScreenInsets,
  useScrollProps,
} from '../../../components/ui';
import { useServerNow } from '../../../hooks/useServerNow';
import { formatDuration, joinDetails } from '../../../i18n/format';
import { formatPickupTime, formatPosterName, formatRouteDistance } from '../../../i18n/formatJob';
import { createThemedStyles, RADIUS, SPACING } from '../../../theme';
import { EarningsBreakdown } from './EarningsBreakdown';
import { TakeJobFooter } from './TakeJobFooter';

const MAP_HEIGHT_RATIO = 0.4;
const LABEL_HEIGHT = 56;
const BACK_BUTTON_CLEARANCE = 128;

/** An open job that a driver can take, or a finished one, read-only. `notice` is shown above its details. */
export function JobDetailScreen({ job, query, notice }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useScreenInsets();
  const { height } = useWindowDimensions();
  const { refreshControl } = useScrollProps({ onRefresh: query.refetch });
  const now = useServerNow();
  const isOpen = job.status === JobStatus.OPEN;

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <ScrollView refreshControl={refreshControl}>
        <RouteMap
          job={job}
          padding={{ top: insets.top + LABEL_HEIGHT, bottom: RADIUS.sheet + LABEL_HEIGHT, left: BACK_BUTTON_CLEARANCE }}
          attributionInset={RADIUS.sheet}
          style={{ height: height * MAP_HEIGHT_RATIO }}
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
                <JobStatusBadge status={job.status} />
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
      <IconButton
        variant="floating"
        icon="chevron-back"
        label={t('common.back')}
        style={[styles.backButton, { top: insets.top + SPACING.xs }]}
        onPress={navigation.goBack}
      />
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
  },
  ribbon: { paddingVertical: SPACING.md },
  details: { padding: SPACING.lg, paddingTop: 20 },
  title: { flexShrink: 1 },
  backButton: { position: 'absolute', left: SPACING.lg },
}));
