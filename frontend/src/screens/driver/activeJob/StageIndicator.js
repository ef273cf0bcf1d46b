import { getNextStageType, STAGE_EVENT_TYPES } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row, Typography } from '../../../components/ui';
import { createThemedStyles, RADIUS } from '../../../theme';

export function StageIndicator({ job }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = STAGE_EVENT_TYPES.indexOf(getNextStageType(job)) - 1;
  const label = t('activeJob.stageProgress', {
    number: currentIndex + 1,
    total: STAGE_EVENT_TYPES.length,
    stage: t(`activeJob.stages.${STAGE_EVENT_TYPES[currentIndex]}`),
  });
  return (
    <Row accessible role="img" aria-label={label} gap="xs" align="flex-start">
      {STAGE_EVENT_TYPES.map((type, index) => (
        <Column key={type} gap="xs" isFlexible>
          <View style={[styles.segment, index <= currentIndex && styles.reachedSegment]} />
          <Typography
            variant={index === currentIndex ? 'captionSemibold' : 'caption'}
            color={index === currentIndex ? 'primaryText' : 'textSecondary'}
          >
            {t(`activeJob.stages.${type}`)}
          </Typography>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: { height: 4, borderRadius: RADIUS.full, backgroundColor: colors.progressTrack },
  reachedSegment: { backgroundColor: colors.accent },
}));
