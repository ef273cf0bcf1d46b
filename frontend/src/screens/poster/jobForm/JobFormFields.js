import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, PhoneField } from '../../../components/form';
import { SectionHeader } from '../../../components/ui';
import { FormSection } from './FormSection';
import { PassengerCard } from './PassengerCard';
import { PriceCard } from './PriceCard';
import { RouteCard } from './RouteCard';

/** react-hook-form revalidates only the changed field, but several rules span two, such as fee and earnings. */
function useFullRevalidation(form) {
  const { isSubmitted } = useFormState({ control: form.control });
  useEffect(() => {
    if (!isSubmitted) {
      return undefined;
    }
    return form.subscribe({ formState: { values: true }, callback: ({ type }) => type === 'change' && form.trigger() });
  }, [form, isSubmitted]);
}

/** The fields that posting and editing share, as direct children of the ScrollView at `scrollRef`. */
export function JobFormFields({ form, scrollRef, lockedFields = [], children }) {
  const { t } = useTranslation();
  useFullRevalidation(form);
  return (
    <>
      <FormSection scrollRef={scrollRef}>
        <RouteCard form={form} />
      </FormSection>
      <FormSection scrollRef={scrollRef}>
        <PassengerCard form={form} lockedFields={lockedFields} />
      </FormSection>
      <FormSection scrollRef={scrollRef}>
        <PriceCard form={form} lockedFields={lockedFields} />
      </FormSection>
      <FormSection scrollRef={scrollRef}>
        <SectionHeader title={t('jobForm.optional')} />
        <PhoneField form={form} name="passengerPhone" label={t('jobForm.passengerPhone')} autoComplete="off" />
        <FormTextField
          multiline
          form={form}
          name="notes"
          label={t('job.notes')}
          placeholder={t('jobForm.notesHint')}
          enterKeyHint="enter"
          submitBehavior="newline"
        />
        {children}
      </FormSection>
    </>
  );
}
