import { fleetMembershipSchema } from '@kerbline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField, SubmitButton } from '../../../components/form';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  ListCard,
  ListItem,
  NavigationHeader,
  ScrollScreen,
  SectionHeader,
  Typography,
} from '../../../components/ui';
import { useApiForm } from '../../../hooks/useApiForm';
import { useProfileQuery } from '../../../hooks/useProfile';
import { useStoreProfileFields } from '../../../hooks/useProfileMutations';
import { joinFleet } from '../../../services/fleetApi';
import { showSuccessToast } from '../../../services/toasts';
import { LeaveFleetSheet } from './LeaveFleetSheet';

function JoinFleetCard({ fleets }) {
  const { t } = useTranslation();
  const storeProfileFields = useStoreProfileFields();
  const { form, mutation, submitForm } = useApiForm({
    schema: fleetMembershipSchema,
    defaultValues: { inviteCode: '' },
    sendValues: joinFleet,
    onSuccess(fleet) {
      storeProfileFields({ fleets: [...fleets.filter(({ agencyId }) => agencyId !== fleet.agencyId), fleet] });
      showSuccessToast(t('memberships.joined', { companyName: fleet.companyName }));
      form.reset();
    },
  });
  return (
    <Card>
      <Typography color="textSecondary">{t('memberships.joinHint')}</Typography>
      <FormTextField
        form={form}
        name="inviteCode"
        variant="mono"
        label={t('fleet.inviteCode')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmit={submitForm}
      />
      <SubmitButton label={t('memberships.join')} isBusy={mutation.isPending} onPress={submitForm} />
    </Card>
  );
}

export function FleetMembershipsScreen() {
  const { t } = useTranslation();
  const { data: user, refetch } = useProfileQuery();
  const [fleetToLeave, setFleetToLeave] = useState(null);

  function renderFleet(fleet) {
    const { agencyId, companyName } = fleet;
    const leaveButton = (
      <Button
        variant="dangerLink"
        label={t('memberships.leave')}
        aria-label={t('memberships.leaveLabel', { companyName })}
        onPress={() => setFleetToLeave(fleet)}
      />
    );
    return (
      <ListItem key={agencyId} leading={<Avatar name={companyName} />} title={companyName} trailing={leaveButton} />
    );
  }

  return (
    <ScrollScreen header={<NavigationHeader title={t('memberships.title')} />} onRefresh={refetch}>
      <JoinFleetCard fleets={user.fleets} />
      {user.fleets.length > 0 ? (
        <>
          <SectionHeader title={t('memberships.yourFleets')} />
          <ListCard>{user.fleets.map(renderFleet)}</ListCard>
        </>
      ) : (
        <EmptyState icon="people-outline" title={t('memberships.emptyTitle')} message={t('memberships.emptyMessage')} />
      )}
      {fleetToLeave && <LeaveFleetSheet fleet={fleetToLeave} onClose={() => setFleetToLeave(null)} />}
    </ScrollScreen>
  );
}
