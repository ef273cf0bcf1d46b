import { Avatar, ListCard, ListItem, SectionHeader } from '@kerbline/frontend/src/components/ui';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../seed/demoAccounts';

export function AccountSection({ runControl }) {
  return (
    <>
      <SectionHeader title="Sign in as" detail={`Password: ${DEMO_PASSWORD}`} />
      <ListCard>
        {DEMO_ACCOUNTS.map(({ email, displayName, companyName, vehicle }) => (
          <ListItem
            key={email}
            leading={<Avatar name={companyName ?? displayName} tone={companyName ? 'success' : 'primary'} />}
            title={companyName ?? displayName}
            subtitle={`${companyName ? 'Agency' : `Driver, ${vehicle.vehicleClass}`} · ${email}`}
            onPress={() => runControl('signIn', email)}
          />
        ))}
      </ListCard>
    </>
  );
}
