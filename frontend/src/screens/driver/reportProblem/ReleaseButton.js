import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../../components/form';
import { ConfirmationSheet } from '../../../components/ui';
import { ReleaseConsequence } from './ReportConsequence';

/** Validates the form, and submits it after a confirmation that repeats the fee outcome. */
export function ReleaseButton({ job, reportForm: { form, mutation, submitForm } }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SubmitButton
        variant="danger"
        label={t('report.releaseJob')}
        onPress={() => form.handleSubmit(() => setIsConfirming(true))()}
      />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={t('report.releaseTitle')}
          confirmLabel={t('report.confirmRelease')}
          cancelLabel={t('report.keepJob')}
          isBusy={mutation.isPending}
          onConfirm={submitForm}
          onClose={() => setIsConfirming(false)}
        >
          <ReleaseConsequence job={job} />
        </ConfirmationSheet>
      )}
    </>
  );
}
