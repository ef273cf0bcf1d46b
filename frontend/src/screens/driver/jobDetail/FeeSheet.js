import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, BottomSheet, Button, Row } from '../../../components/ui';
import { useAdapters } from '../../../context/AdaptersContext';
import { useServerNow } from '../../../hooks/useServerNow';
import { translateErrorCode } from '../../../i18n/errorMessages';
import { formatAmount, joinDetails } from '../../../i18n/format';
import { formatPickupTime, formatRoute } from '../../../i18n/formatJob';
import { FeeSummary } from './FeeSummary';
import { useFeePayment } from './useFeePayment';

function RejectionNotice({ rejection: { code, isRefunded }, fee }) {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        icon="alert-circle-outline"
        message={code === 'job_already_taken' ? t('take.otherDriverWasFirst') : translateErrorCode(code)}
      />
      {isRefunded ? (
        <Banner
          tone="success"
          icon="arrow-undo-outline"
          title={t('take.refundedTitle', { fee })}
          message={t('take.refundedMessage')}
        />
      ) : (
        <Banner tone="success" icon="card-outline" title={t('take.notCharged')} />
      )}
    </>
  );
}

export function FeeSheet({ job, onClose }) {
  const { t } = useTranslation();
  const { CardSheet } = useAdapters();
  const now = useServerNow();
  const { cardPayment, rejection, isBusy, isOutcomeUnknown, startPayment, handleCardResult } = useFeePayment(
    job,
    onClose,
  );
  const fee = formatAmount(job.fee, job.currency);
  const subtitle = joinDetails(formatPickupTime(job, now), formatRoute(job));
  const doneButton = <Button label={t('common.done')} onPress={onClose} />;

  if (rejection) {
    const title = rejection.code === 'job_already_taken' ? translateErrorCode(rejection.code) : t('take.rejectedTitle');
    return (
      <BottomSheet title={title} subtitle={subtitle} footer={doneButton} onClose={onClose}>
        <RejectionNotice rejection={rejection} fee={fee} />
      </BottomSheet>
    );
  }
  if (isOutcomeUnknown) {
    return (
      <BottomSheet title={t('take.checkingTitle')} subtitle={subtitle} footer={doneButton} onClose={onClose}>
        <Banner
          tone="primary"
          icon="hourglass-outline"
          title={t('take.checkingAdvice')}
          message={t('take.checkingMessage')}
        />
      </BottomSheet>
    );
  }

  const hasFee = job.fee > 0;
  const footer = (
    <Row gap="md" isWrapping>
      <Button
        variant="outline"
        label={t('common.cancel')}
        isDisabled={isBusy}
        style={styles.cancelButton}
        onPress={onClose}
      />
      <Button
        icon={hasFee ? 'lock-closed' : undefined}
        label={hasFee ? t('take.pay', { fee }) : t('take.confirmTake')}
        isBusy={isBusy}
        style={styles.payButton}
        onPress={startPayment}
      />
    </Row>
  );
  return (
    <BottomSheet
      title={hasFee ? t('take.title') : t('take.titleWithoutFee')}
      subtitle={subtitle}
      footer={footer}
      onClose={() => !isBusy && onClose()}
    >
      <FeeSummary job={job} now={now} />
      {cardPayment && <CardSheet payment={cardPayment} onResult={handleCardResult} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  cancelButton: { flexGrow: 1 },
  payButton: { flexGrow: 4, flexShrink: 1 },
});
