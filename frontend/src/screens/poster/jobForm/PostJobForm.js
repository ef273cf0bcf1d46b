import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../../components/form';
import { Banner, Column, EmptyState, ScrollScreen } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useProfile';
import { JobFormFields } from './JobFormFields';
import { OfferField } from './OfferField';
import { usePostJobForm } from './usePostJobForm';

/**
 * The screen that posts one job. `renderHeader(hasChanges)` gives its header, and children go above the fields.
 * `tabBarInset` is the height under the button that a tab bar covers.
 */
export function PostJobForm({ defaultValues, renderHeader, tabBarInset = 0, onPosted, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deletionRequestedAt } = useCurrentUser();
  const scrollRef = useRef(null);
  const { form, mutation, submitForm, jobId, isPostedWithoutChanges } = usePostJobForm(defaultValues);
  const { isDirty } = useFormState({ control: form.control });

  // Runs after the render that lifts a DiscardChangesGuard in the header.
  const reportPostedJob = useEffectEvent(() => onPosted(mutation.data));
  useEffect(() => {
    if (mutation.isSuccess) {
      reportPostedJob();
    }
  }, [mutation.isSuccess]);

  if (deletionRequestedAt) {
    return (
      <ScrollScreen header={renderHeader(false)}>
        <EmptyState
          icon="lock-closed-outline"
          title={t('jobForm.postingOff')}
          message={t('errors.deletion_requested')}
        />
      </ScrollScreen>
    );
  }

  const footer = (
    <Column gap="md" style={{ marginBottom: tabBarInset }}>
      {isPostedWithoutChanges && (
        <Banner
          title={t('jobForm.alreadyPostedTitle')}
          message={t('jobForm.alreadyPostedMessage')}
          onPress={() => navigation.navigate('Job', { jobId })}
        />
      )}
      <SubmitButton label={t('jobForm.post')} isBusy={mutation.isPending} onPress={submitForm} />
    </Column>
  );
  return (
    <ScrollScreen header={renderHeader(isDirty && !mutation.isSuccess)} footer={footer} scrollRef={scrollRef}>
      {children}
      <JobFormFields form={form} scrollRef={scrollRef}>
        <OfferField form={form} />
      </JobFormFields>
    </ScrollScreen>
  );
}
