import { findOverlappingJob, getTakeError } from '@kerbline/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SubmitButton } from '../../../components/form';
import { Button } from '../../../components/ui';
import { useActiveJobs } from '../../../hooks/useDriverJobs';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useCurrentUser } from '../../../hooks/useProfile';
import { i18n } from '../../../i18n';
import { translateErrorCode } from '../../../i18n/errorMessages';
import { formatAmount, formatDeadline } from '../../../i18n/format';
import { endOffer } from '../../../services/jobApi';
import { queryKeys } from '../../../services/queryKeys';
import { showErrorToast } from '../../../services/toasts';
import { createThemedStyles, SPACING } from '../../../theme';
import { useOpenFeeSheet } from './FeeSheetProvider';

function describeTakeError(errorCode, { job, driver, driverJobs }) {
  switch (errorCode) {
    case 'vehicle_class_mismatch':
      return i18n.t('take.classMismatch', {
        required: i18n.t(`job.vehicleClasses.${job.vehicleClass}`),
        actual: i18n.t(`job.vehicleClasses.${driver.vehicle.vehicleClass}`),
      });
    case 'insufficient_seats':
      return i18n.t('take.insufficientSeats', { required: job.passengers, actual: driver.vehicle.seats });
    case 'schedule_overlap': {
      const { pickupAt, tz, pickupArea } = findOverlappingJob(job, driverJobs);
      return i18n.t('take.overlap', { time: formatDeadline(pickupAt, tz, job.pickupAt), pickupArea });
    }
    default:
      return translateErrorCode(errorCode);
  }
}

function DeclineOfferButton({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: () => endOffer(job.id),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.pools }),
    onError: (error) => showErrorToast(error),
  });
  if (!job.offeredDriverId) {
    return null;
  }
  return (
    <Button
      variant="mutedLink"
      label={t('take.declineOffer')}
      isBusy={mutation.isPending}
      onPress={() => mutation.mutate(undefined, { onSuccess: () => navigation.goBack() })}
    />
  );
}

/** The button that opens the fee sheet. If the driver cannot take `job`, it is disabled under the reason. */
export function TakeJobFooter({ job, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const openFeeSheet = useOpenFeeSheet();
  const isOnline = useIsOnline();
  const driver = useCurrentUser();
  const { data: driverJobs = [] } = useActiveJobs();

  const errorCode = getTakeError({ job, driver, driverJobs, now });
  const offlineReason = isOnline ? undefined : t('take.offline');
  return (
    <View style={styles.footer}>
      <SubmitButton
        label={job.fee > 0 ? t('take.take', { fee: formatAmount(job.fee, job.currency) }) : t('take.takeWithoutFee')}
        disabledReason={errorCode ? describeTakeError(errorCode, { job, driver, driverJobs }) : offlineReason}
        onPress={() => openFeeSheet(job)}
      />
      {errorCode === 'vehicle_required' && (
        <Button variant="link" label={t('vehicle.add')} onPress={() => navigation.navigate('Vehicle')} />
      )}
      <DeclineOfferButton job={job} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colors.border },
}));
