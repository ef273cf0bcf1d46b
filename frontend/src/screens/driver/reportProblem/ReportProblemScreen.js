import { JobEventType, ReasonCode } from '@kerbline/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard, FormTextField } from '../../../components/form';
import { Button, NavigationHeader, OptionList, ScrollScreen } from '../../../components/ui';
import { useDraftPhotos } from '../../../hooks/useOfflineQueue';
import { useServerNow } from '../../../hooks/useServerNow';
import { formatDeadline, joinDetails } from '../../../i18n/format';
import { formatRoute } from '../../../i18n/formatJob';
import { HintedButton } from '../activeJob/HintedButton';
import { DraftPhotoCard } from '../camera/DraftPhotoCard';
import { ReleaseButton } from './ReleaseButton';
import { listReportOptions, RELEASE_CHOICE } from './reportChoices';
import { ProblemConsequence, ReleaseConsequence } from './ReportConsequence';
import { useReportForm } from './useReportForm';

function ReportFooter({ job, choice, reportForm }) {
  const { t } = useTranslation();
  const hasPhoto = useDraftPhotos(job.id, JobEventType.PROBLEM).length > 0;
  const isBusy = reportForm.mutation.isPending || reportForm.isReportStored;

  if (choice === RELEASE_CHOICE) {
    return <ReleaseButton job={job} reportForm={reportForm} />;
  }
  if (isBusy || (choice && hasPhoto)) {
    return <Button variant="danger" label={t('report.send')} isBusy={isBusy} onPress={reportForm.submitForm} />;
  }
  return (
    <HintedButton
      isLocked
      label={t('report.send')}
      hint={choice ? t('report.photoHint') : t('report.chooseReasonHint')}
    />
  );
}

function ReportDetails({ job, choice, form }) {
  const { t } = useTranslation();
  if (choice === RELEASE_CHOICE) {
    return (
      <>
        <ReleaseConsequence job={job} />
        <FormTextField form={form} name="reason" label={t('report.releaseReason')} />
      </>
    );
  }
  const label = choice === ReasonCode.OTHER ? t('report.details') : t('report.optionalDetails');
  return (
    <>
      <FormTextField form={form} name="reason" label={label} />
      <DraftPhotoCard job={job} eventType={JobEventType.PROBLEM} />
      <ProblemConsequence job={job} reasonCode={choice} />
    </>
  );
}

export function ReportProblemScreen({ job, initialChoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useServerNow();
  const reportForm = useReportForm(job, initialChoice);
  const { form, isReportStored } = reportForm;
  const { choice, reason } = useWatch({ control: form.control });

  // Runs after the render that lifts the guard. After a release the job is gone, and the route closes itself.
  useEffect(() => {
    if (isReportStored) {
      navigation.goBack();
    }
  }, [isReportStored, navigation]);

  function selectChoice(value) {
    form.setValue('choice', value);
    form.clearErrors();
  }

  const subtitle = joinDetails(formatDeadline(job.pickupAt, job.tz, now), formatRoute(job));
  return (
    <ScrollScreen
      header={<NavigationHeader variant="close" title={t('report.title')} subtitle={subtitle} />}
      footer={<ReportFooter job={job} choice={choice} reportForm={reportForm} />}
    >
      <OptionList
        label={t('report.reasonLabel')}
        options={listReportOptions(job, now)}
        value={choice}
        onChange={selectChoice}
      />
      {choice && <ReportDetails job={job} choice={choice} form={form} />}
      <DiscardChangesGuard hasChanges={reason !== '' && !isReportStored} />
    </ScrollScreen>
  );
}
