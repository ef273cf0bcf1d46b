import { PostedTab } from '@kerbline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmationSheet, NavigationHeader } from '../../../components/ui';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { SPACING, TAB_BAR_HEIGHT } from '../../../theme';
import { buildBlankValues } from './jobFormValues';
import { PostJobForm } from './PostJobForm';

/** An agency's tab. It keeps its draft while another tab is open. */
export function NewJobScreen({ navigation }) {
  const { t } = useTranslation();
  // A new key remounts the form, which also gives it a new job id.
  const [draft, setDraft] = useState(() => ({ key: 0, values: buildBlankValues() }));
  const [isClearSheetOpen, setIsClearSheetOpen] = useState(false);
  // The keyboard covers the tab bar.
  const tabBarInset = useIsKeyboardVisible() ? 0 : TAB_BAR_HEIGHT + SPACING.md;

  function startDraft(currency) {
    setDraft({ key: draft.key + 1, values: buildBlankValues(currency) });
  }

  function clearForm() {
    setIsClearSheetOpen(false);
    startDraft(draft.values.currency);
  }

  function openPostedJob(job) {
    startDraft(job.currency);
    navigation.navigate('Posted', { tab: PostedTab.OPEN });
    navigation.navigate('Job', { jobId: job.id });
  }

  function renderHeader(hasChanges) {
    return (
      <NavigationHeader variant="tab" title={t('jobForm.newTitle')}>
        {hasChanges && <Button variant="link" label={t('jobForm.clear')} onPress={() => setIsClearSheetOpen(true)} />}
      </NavigationHeader>
    );
  }

  return (
    <>
      <PostJobForm
        key={draft.key}
        defaultValues={draft.values}
        renderHeader={renderHeader}
        tabBarInset={tabBarInset}
        onPosted={openPostedJob}
      />
      {isClearSheetOpen && (
        <ConfirmationSheet
          isDestructive
          title={t('jobForm.clearTitle')}
          message={t('jobForm.clearMessage')}
          confirmLabel={t('jobForm.clearForm')}
          cancelLabel={t('form.keepEditing')}
          onConfirm={clearForm}
          onClose={() => setIsClearSheetOpen(false)}
        />
      )}
    </>
  );
}
