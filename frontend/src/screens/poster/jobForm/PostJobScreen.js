import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from '../../../components/form';
import { Banner, NavigationHeader } from '../../../components/ui';
import { buildBlankValues } from './jobFormValues';
import { PostJobForm } from './PostJobForm';

/** New job as a stack screen. The optional route param `template` is `{ kind, values }`, from useJobTemplates. */
export function PostJobScreen({ navigation, route }) {
  const { t } = useTranslation();
  const template = route.params?.template;

  function renderHeader(hasChanges) {
    return (
      <>
        <NavigationHeader title={template ? t(`jobForm.templates.${template.kind}.title`) : t('jobForm.newTitle')} />
        <DiscardChangesGuard hasChanges={hasChanges} />
      </>
    );
  }

  return (
    <PostJobForm
      defaultValues={template?.values ?? buildBlankValues()}
      renderHeader={renderHeader}
      onPosted={(job) => navigation.replace('Job', { jobId: job.id })}
    >
      {template && <Banner tone="primary" message={t(`jobForm.templates.${template.kind}.hint`)} />}
    </PostJobForm>
  );
}
