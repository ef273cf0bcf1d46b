import { getLocalTime, getNetEarnings } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gradient, Icon, Typography } from '../../../components/ui';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { formatAmount } from '../../../i18n/format';
import { createThemedStyles, RADIUS, SPACING, ThemeOverride } from '../../../theme';

export const HERO_OVERLAP = 44;
const MAX_ENLARGED_AMOUNT_LENGTH = 9;

/** Says "completed" and "earned" only once the backend has `dropoffEvent`. */
export function CompletionHero({ job, dropoffEvent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const isUnsent = dropoffEvent?.isQueued;
  const amount = formatAmount(getNetEarnings(job), job.currency);
  const isAmountEnlarged = !isNarrow && amount.length <= MAX_ENLARGED_AMOUNT_LENGTH;
  return (
    <Gradient style={styles.hero}>
      <View style={styles.disc}>
        <ThemeOverride value="light">
          <Icon
            name={isUnsent ? 'cloud-upload-outline' : 'checkmark-sharp'}
            size={34}
            color={isUnsent ? 'warningText' : 'successText'}
          />
        </ThemeOverride>
      </View>
      <Typography role="heading" variant="heading1" color="onGradient" align="center">
        {isUnsent ? t('jobCompleted.unsentTitle') : t('jobCompleted.title')}
      </Typography>
      {dropoffEvent && (
        <Typography color="onGradientSecondary" align="center">
          {t('jobCompleted.droppedOff', { area: job.dropoffArea, time: getLocalTime(dropoffEvent.at, job.tz) })}
        </Typography>
      )}
      <Typography variant="sectionLabel" color="onGradientSecondary" align="center" style={styles.amountLabel}>
        {isUnsent ? t('job.youKeep') : t('job.youEarned')}
      </Typography>
      <Typography variant="amountLarge" color="onGradient" style={isAmountEnlarged && styles.enlargedAmount}>
        {amount}
      </Typography>
    </Gradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xxl,
    paddingBottom: HERO_OVERLAP + SPACING.xl,
  },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.onGradient,
  },
  amountLabel: { marginTop: SPACING.lg },
  enlargedAmount: { fontSize: 56, lineHeight: 62 },
}));
