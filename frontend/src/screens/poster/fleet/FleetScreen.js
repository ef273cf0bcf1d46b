import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConnectivityBanner,
  EmptyState,
  NavigationHeader,
  PagedCardList,
  Screen,
  SectionHeader,
  Skeleton,
} from '../../../components/ui';
import { useFleet } from '../../../hooks/useFleet';
import { useCurrentUser } from '../../../hooks/useProfile';
import { FleetDriverItem } from './FleetDriverItem';
import { InviteCard } from './InviteCard';
import { RemoveDriverSheet } from './RemoveDriverSheet';

const INVITE_CARD_HEIGHT = 188;

export function FleetScreen() {
  const { t } = useTranslation();
  const { companyName } = useCurrentUser();
  const query = useFleet();
  const { data: fleet, isFetched, refetch } = query;
  const [selectedDriver, setSelectedDriver] = useState(null);

  return (
    <Screen header={<NavigationHeader title={t('fleet.title')} subtitle={companyName} />}>
      <PagedCardList
        query={{ items: fleet?.drivers, isFetched, refetch }}
        renderItem={(driver) => <FleetDriverItem driver={driver} onPress={() => setSelectedDriver(driver)} />}
        emptyState={
          <EmptyState icon="people-outline" title={t('fleet.emptyTitle')} message={t('fleet.emptyMessage')} />
        }
      >
        <ConnectivityBanner query={query} />
        {!isFetched && <Skeleton height={INVITE_CARD_HEIGHT} />}
        {fleet && <InviteCard inviteCode={fleet.inviteCode} companyName={companyName} />}
        {fleet?.drivers.length > 0 && (
          <SectionHeader
            title={t('fleet.yourDrivers')}
            detail={t('fleet.driverCount', { count: fleet.drivers.length })}
          />
        )}
      </PagedCardList>
      {selectedDriver && <RemoveDriverSheet driver={selectedDriver} onClose={() => setSelectedDriver(null)} />}
    </Screen>
  );
}
