import { getLocalDate } from '@kerbline/domain';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { JobListSkeleton, PoolJobCard } from '../../../components/job';
import {
  Button,
  Column,
  ConnectivityBanner,
  EmptyState,
  ErrorState,
  PaginationFooter,
  SectionHeader,
  useScrollProps,
} from '../../../components/ui';
import { formatDayHeading } from '../../../i18n/format';
import { QueueStatusBanner } from '../activeJob/QueueStatusBanner';
import { NextJobCard } from './NextJobCard';
import { buildPoolRows } from './poolRows';
import { VehiclePrompt } from './VehiclePrompt';

function EmptyPool({ jobs, query, poolFilters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!jobs) {
    return query.isFetched ? <ErrorState onRetry={query.refetch} /> : <JobListSkeleton />;
  }
  if (query.hasNextPage) {
    // A later page may still hold a match.
    return null;
  }
  if (poolFilters.hasFilters) {
    return (
      <EmptyState icon="funnel-outline" title={t('pool.noMatchTitle')} message={t('pool.noMatchMessage')}>
        <Button label={t('pool.clearFilters')} onPress={poolFilters.clearFilters} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="layers-outline" title={t('pool.emptyTitle')} message={t('pool.emptyMessage')}>
      <Button label={t('pool.viewCalendar')} onPress={() => navigation.navigate('Calendar')} />
      <Button variant="link" label={t('pool.postJob')} onPress={() => navigation.navigate('PostJob')} />
    </EmptyState>
  );
}

export function PoolList({ jobs, query, poolFilters, now, toolbar }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const scrollProps = useScrollProps({
    onRefresh: () => Promise.all([poolFilters.refreshPosition(), query.refetch()]),
  });

  function renderRow({ item: { job, date, jobCount, timeZone } }) {
    if (job) {
      return <PoolJobCard job={job} />;
    }
    return (
      <SectionHeader
        title={formatDayHeading(date, getLocalDate(now, timeZone))}
        detail={jobCount && t('job.jobCount', { count: jobCount })}
      />
    );
  }

  const header = (
    <Column gap="md">
      <ConnectivityBanner query={query} message={t('pool.offlineMessage')} />
      <QueueStatusBanner />
      <VehiclePrompt />
      <NextJobCard now={now} />
      {toolbar}
    </Column>
  );
  return (
    <FlatList
      ref={listRef}
      {...scrollProps}
      data={buildPoolRows(jobs ?? [], query.hasNextPage)}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyPool jobs={jobs} query={query} poolFilters={poolFilters} />}
      ListFooterComponent={<PaginationFooter query={query} />}
      onEndReached={query.loadNextPage}
    />
  );
}
