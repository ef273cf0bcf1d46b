import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationBell } from '../../../components/NotificationBell';
import { NavigationHeader, Screen } from '../../../components/ui';
import { usePool } from '../../../hooks/usePool';
import { useServerNow } from '../../../hooks/useServerNow';
import { PoolList } from './PoolList';
import { PoolMap } from './PoolMap';
import { PoolToolbar } from './PoolToolbar';
import { usePoolFilters } from './usePoolFilters';

export function PoolScreen() {
  const { t } = useTranslation();
  const now = useServerNow();
  const [viewMode, setViewMode] = useState('list');
  const poolFilters = usePoolFilters();
  const { jobs, query } = usePool(poolFilters.filters, now);

  const PoolView = viewMode === 'map' && jobs?.length > 0 ? PoolMap : PoolList;
  const toolbar = (
    <PoolToolbar viewMode={viewMode} poolFilters={poolFilters} now={now} onViewModeChange={setViewMode} />
  );
  return (
    <Screen
      isFullBleed={PoolView === PoolMap}
      header={
        <NavigationHeader variant="tab" title={t('pool.title')}>
          <NotificationBell />
        </NavigationHeader>
      }
    >
      <PoolView jobs={jobs} query={query} poolFilters={poolFilters} now={now} toolbar={toolbar} />
    </Screen>
  );
}
