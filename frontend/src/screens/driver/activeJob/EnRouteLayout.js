import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { JobNotes, JobTimeline } from '../../../components/job';
import { Column, Divider, Gradient, IconButton, Typography, useScreenInsets } from '../../../components/ui';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { formatTime } from '../../../i18n/format';
import { splitAddress } from '../../../i18n/formatJob';
import { createThemedStyles, FLOATING_SHADOW, RADIUS, SPACING } from '../../../theme';
import { JobNotices } from './notices/JobNotices';
import { PermissionNotices } from './notices/PermissionNotices';
import { UnsentStageNotice } from './notices/UnsentStageNotice';
import { PassengerRow } from './PassengerRow';
import { ReturnJobList } from './ReturnJobList';
import { ArrivalRow } from './route/ArrivalRow';
import { NextStopMap } from './route/NextStopMap';
import { useRouteProgress } from './route/useRouteProgress';
import { StageIndicator } from './StageIndicator';
import { TripStops } from './TripStops';
import { WaitingTimer } from './WaitingTimer';

// Ends below the waiting timer, and leaves the rest of a tall screen to the map.
const SHEET_HEIGHT = 384;

function PickupHeader({ job, style, onLayout }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const { title, subtitle } = splitAddress(job.pickupAddress);
  return (
    <Gradient style={[styles.header, style]} onLayout={onLayout}>
      <IconButton
        variant="plain"
        icon="chevron-back"
        color="onGradient"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <Column isFlexible>
        <Typography variant="small" color="onGradientSecondary">
          {t('activeJob.enRouteHeading', { time: formatTime(job.pickupAt, job.tz) })}
        </Typography>
        <Typography role="heading" variant={isNarrow ? 'heading3' : 'heading2'} color="onGradient" numberOfLines={2}>
          {title}
        </Typography>
        {Boolean(subtitle) && !isNarrow && (
          <Typography variant="small" color="onGradientSecondary" numberOfLines={1}>
            {subtitle}
          </Typography>
        )}
      </Column>
    </Gradient>
  );
}

/** The way to the pickup on a large map, above a sheet that scrolls on to the rest of the job. */
export function EnRouteLayout({ job, query, stageRecorder, footer }) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const { fontScale } = useWindowDimensions();
  const progress = useRouteProgress(job);
  const [headerHeight, setHeaderHeight] = useState(0);
  const headerTop = insets.top + SPACING.xs;
  return (
    <View style={styles.screen}>
      <PickupHeader
        job={job}
        style={{ top: headerTop }}
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      />
      <NextStopMap
        isInteractive
        job={job}
        progress={progress}
        topInset={headerTop + headerHeight}
        bottomInset={RADIUS.sheet}
        style={styles.map}
      />
      <View
        style={[styles.sheet, { maxHeight: SHEET_HEIGHT * fontScale + insets.bottom, paddingBottom: insets.bottom }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <StageIndicator job={job} />
          <UnsentStageNotice job={job} />
          <ArrivalRow job={job} progress={progress} />
          <JobNotices job={job} query={query} />
          <PermissionNotices job={job} />
          <Divider />
          <PassengerRow job={job} />
          <WaitingTimer job={job} stageRecorder={stageRecorder} />
          <JobNotes job={job} />
          <TripStops job={job} />
          <JobTimeline job={job} />
          <ReturnJobList job={job} />
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: {
    position: 'absolute',
    zIndex: 1,
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.gradientCard,
    ...FLOATING_SHADOW,
  },
  map: { flex: 1 },
  sheet: {
    flex: 1,
    minHeight: 320,
    marginTop: -RADIUS.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0px -1px 0px ${colors.border}`,
  },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.lg + SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colors.border },
}));
