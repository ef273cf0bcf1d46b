import { getStageStatus, JobStatus } from '@kerbline/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Row, Touchable, Typography } from '../../../components/ui';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { joinDetails } from '../../../i18n/format';
import { CONTROL_HEIGHT, createThemedStyles, RADIUS, SPACING } from '../../../theme';
import { CallSheet } from './CallSheet';

const MAX_INLINE_NAME_LENGTH = 30;

function ActionTile({ icon, label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.tile} onPress={onPress}>
      <Icon name={icon} color="primaryText" />
      <Typography variant="smallSemibold" color="primaryText">
        {label}
      </Typography>
    </Touchable>
  );
}

/** Who to meet, with the ways to find them. */
export function PassengerRow({ job }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isStacked = useIsNarrowLayout() || job.passengerName.length > MAX_INLINE_NAME_LENGTH;
  const [isCallSheetOpen, setIsCallSheetOpen] = useState(false);
  const travelDetails = joinDetails(
    job.luggage > 0 && t('activeJob.bagCount', { count: job.luggage }),
    job.flightNumber,
  );
  return (
    <Column gap="sm" style={!isStacked && styles.horizontal}>
      <Column isFlexible={!isStacked}>
        <Typography variant="heading3">{job.passengerName}</Typography>
        <Typography variant="small" color="textSecondary">
          {t('job.passengerCount', { count: job.passengers })}
        </Typography>
        {Boolean(travelDetails) && (
          <Typography variant="small" color="textSecondary">
            {travelDetails}
          </Typography>
        )}
      </Column>
      <Row align="stretch">
        <ActionTile icon="call-outline" label={t('activeJob.call')} onPress={() => setIsCallSheetOpen(true)} />
        {getStageStatus(job) !== JobStatus.PICKED_UP && (
          <ActionTile
            icon="id-card-outline"
            label={t('activeJob.nameSign')}
            onPress={() => navigation.navigate('NameSign', { jobId: job.id })}
          />
        )}
      </Row>
      {isCallSheetOpen && <CallSheet job={job} onClose={() => setIsCallSheetOpen(false)} />}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  tile: {
    flexGrow: 1,
    minWidth: 76,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.progressTrack,
  },
}));
