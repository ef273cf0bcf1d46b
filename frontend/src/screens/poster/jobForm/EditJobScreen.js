import { Actor, canTransition, JobEventType, JobStatus } from '@kerbline/domain';
import { useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard, SubmitButton } from '../../../components/form';
import { Banner, Column, NavigationHeader, ScrollScreen } from '../../../components/ui';
import { useJob } from '../../../hooks/useJob';
import { useServerNow } from '../../../hooks/useServerNow';
import { formatRoute } from '../../../i18n/formatJob';
import { formatDriverName } from '../formatPostedJob';
import { JobFormFields } from './JobFormFields';
import { useEditJobForm } from './useEditJobForm';

/** Opens above Transfer status, which keeps the job in the cache. */
export function EditJobScreen({ navigation, route }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const scrollRef = useRef(null);
  const { job } = useJob(route.params.jobId);
  const { form, mutation, submitForm, lockedFields, hasConflict, isFailedSaveStored } = useEditJobForm(job);
  const { isDirty } = useFormState({ control: form.control });
  const isEditable = canTransition(job, { type: JobEventType.EDITED, actor: Actor.POSTER }, now);
  const isTaken = job.status === JobStatus.TAKEN;
  const name = formatDriverName(job);

  // Runs after the render that lifts the guard.
  useEffect(() => {
    if (mutation.isSuccess) {
      navigation.goBack();
    }
  }, [mutation.isSuccess, navigation]);

  const footer = (
    <Column gap="md">
      {isFailedSaveStored && <Banner tone="success" icon="checkmark-circle" title={t('jobForm.savedAfterAll')} />}
      {hasConflict && isEditable && (
        <Banner
          title={
            isTaken && lockedFields.length === 0 ? t('jobForm.takenMeanwhile', { name }) : t('jobForm.changedMeanwhile')
          }
          message={t('jobForm.conflictMessage')}
        />
      )}
      <SubmitButton
        label={t('jobForm.saveChanges')}
        disabledReason={
          isEditable ? undefined : t('jobForm.editingClosed', { status: t(`job.statuses.${job.status}`) })
        }
        isBusy={mutation.isPending}
        onPress={submitForm}
      />
    </Column>
  );
  return (
    <ScrollScreen
      header={<NavigationHeader title={t('jobForm.editTitle')} subtitle={formatRoute(job)} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      {isTaken && (
        <Banner
          tone="primary"
          icon="lock-closed-outline"
          title={t('jobForm.takenTitle', { name })}
          message={t('jobForm.takenMessage')}
        />
      )}
      <JobFormFields form={form} scrollRef={scrollRef} lockedFields={isTaken ? lockedFields : []} />
      <DiscardChangesGuard hasChanges={isDirty && !mutation.isSuccess} />
    </ScrollScreen>
  );
}
