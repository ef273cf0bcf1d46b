import { getConfirmationOpening, getNextStageType, isConfirmationOpen, JobEventType } from '@kerbline/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui';
import { useDraftPhotos } from '../../../hooks/useOfflineQueue';
import { useServerNow } from '../../../hooks/useServerNow';
import { formatDeadline } from '../../../i18n/format';
import { HintedButton } from './HintedButton';

function ConfirmButton({ job, ...buttonProps }) {
  const { t } = useTranslation();
  const now = useServerNow();

  if (job.isConfirmationQueued) {
    return <Button isDisabled icon="time-outline" label={t('timeline.waitingToSend')} />;
  }
  if (!isConfirmationOpen(job, now)) {
    const time = formatDeadline(getConfirmationOpening(job), job.tz, now);
    return <HintedButton {...buttonProps} isLocked hint={t('activeJob.confirmFrom', { time })} />;
  }
  return <Button {...buttonProps} icon="checkmark-circle" />;
}

function StageButton({ job, stageRecorder: { recordStage, isBusy } }) {
  const { t } = useTranslation();
  const hasDropoffPhoto = useDraftPhotos(job.id, JobEventType.DROPPED_OFF).length > 0;
  const eventType = getNextStageType(job) ?? JobEventType.RESUMED;
  const buttonProps = { label: t(`activeJob.actions.${eventType}`), isBusy, onPress: () => recordStage(eventType) };

  if (eventType === JobEventType.ARRIVING) {
    return <ConfirmButton job={job} {...buttonProps} />;
  }
  if (eventType === JobEventType.EN_ROUTE) {
    return <HintedButton {...buttonProps} icon="car" hint={t('activeJob.departureHint')} />;
  }
  if (eventType === JobEventType.DROPPED_OFF && !hasDropoffPhoto) {
    return <HintedButton isLocked label={buttonProps.label} hint={t('activeJob.photoHint')} />;
  }
  return <Button {...buttonProps} />;
}

export function StageFooter({ job, stageRecorder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasOpenProblem = getNextStageType(job) === null;
  return (
    <>
      <StageButton job={job} stageRecorder={stageRecorder} />
      {!hasOpenProblem && (
        <Button
          variant="mutedLink"
          label={t('report.title')}
          onPress={() => navigation.navigate('ReportProblem', { jobId: job.id })}
        />
      )}
    </>
  );
}
