import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, TONES, useTheme } from '../../theme';
import { Badge, Card, Column, Icon, Row, Typography } from '../ui';
import { buildTimelineSteps } from './timelineSteps';

const MARKER_TONES = { ...TONES, done: { text: 'onPrimary', border: 'primary' } };

function StepMarker({ marker }) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (!marker) {
    return <View style={[styles.marker, styles.upcomingMarker]} />;
  }
  const { text, border } = MARKER_TONES[marker.tone];
  return (
    <View style={[styles.marker, { backgroundColor: colors[border] }]}>
      <Icon name={marker.icon} size={13} color={text} />
    </View>
  );
}

function TimelineStep({ step, nextStep }) {
  const styles = useStyles();
  const isLatest = step.marker && !nextStep?.marker;
  return (
    <Row role="listitem" gap="md" align="stretch">
      <Column align="center">
        <StepMarker marker={step.marker} />
        {nextStep && <View style={[styles.connector, nextStep.marker && styles.passedConnector]} />}
      </Column>
      <Column isFlexible gap="xs" style={nextStep && styles.spaced}>
        <Row align="baseline">
          <Typography
            variant={isLatest ? 'bodySemibold' : 'body'}
            color={step.marker ? 'text' : 'textSecondary'}
            style={styles.title}
          >
            {step.title}
          </Typography>
          <Typography variant="small" color="textSecondary">
            {step.date ? `${step.date}, ${step.time}` : step.time}
          </Typography>
        </Row>
        {Boolean(step.description) && (
          <Typography variant="small" color="textSecondary">
            {step.description}
          </Typography>
        )}
        {step.badge && <Badge tone="warning" {...step.badge} style={styles.badge} />}
      </Column>
    </Row>
  );
}

/** A card with `job.events` and the stages still to come. An event with `isQueued` is marked as waiting to send. */
export function JobTimeline({ job }) {
  const { t } = useTranslation();
  const steps = buildTimelineSteps(job);
  if (steps.length === 0) {
    return null;
  }
  return (
    <Card>
      <View role="list" aria-label={t('timeline.title')}>
        {steps.map((step, index) => (
          <TimelineStep key={step.key} step={step} nextStep={steps[index + 1]} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  upcomingMarker: { borderWidth: 2, borderColor: colors.inputBorder },
  connector: { flex: 1, width: 2, backgroundColor: colors.progressTrack },
  passedConnector: { backgroundColor: colors.primary },
  spaced: { paddingBottom: 14 },
  title: { flex: 1 },
  badge: { alignSelf: 'flex-start' },
}));
