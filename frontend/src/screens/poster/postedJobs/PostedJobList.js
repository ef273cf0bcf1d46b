import { getLocalDate, getPickupDate } from '@kerbline/domain';
import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { JobListSkeleton } from '../../../components/job';
import {
  Column,
  ConnectivityBanner,
  ErrorState,
  PaginationFooter,
  SectionHeader,
  useScrollProps,
} from '../../../components/ui';
import { useServerNow } from '../../../hooks/useServerNow';
import { formatDayHeading } from '../../../i18n/format';
import { AttentionBanner } from './AttentionBanner';
import { EmptySearchResult, EmptyTab } from './emptyStates';
import { PostedJobCard } from './PostedJobCard';

export function PostedJobList({ query, tab, search, onSelectTab, onClearSearch }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const scrollProps = useScrollProps({ onRefresh: query.refetch });
  const jobs = query.isPlaceholderData ? undefined : query.items;

  function renderJob({ item: job, index }) {
    const date = getPickupDate(job);
    const isFirstOfDate = index === 0 || getPickupDate(jobs[index - 1]) !== date;
    return (
      <Column gap="md">
        {isFirstOfDate && <SectionHeader title={formatDayHeading(date, getLocalDate(now, job.tz))} />}
        <PostedJobCard job={job} now={now} />
      </Column>
    );
  }

  function renderEmptyList() {
    if (!jobs) {
      return query.isFetched ? <ErrorState onRetry={query.refetch} /> : <JobListSkeleton />;
    }
    if (search) {
      return (
        <EmptySearchResult
          tabCounts={query.firstPage.tabCounts}
          onSelectTab={onSelectTab}
          onClearSearch={onClearSearch}
        />
      );
    }
    return <EmptyTab tab={tab} />;
  }

  const banners = (
    <Column gap="md">
      <ConnectivityBanner query={query} message={t('posted.offlineMessage')} />
      {!search && (
        <AttentionBanner counts={query.firstPage?.attentionCounts} selectedTab={tab} onSelectTab={onSelectTab} />
      )}
    </Column>
  );
  return (
    <FlatList
      ref={listRef}
      {...scrollProps}
      keyboardDismissMode="on-drag"
      data={jobs}
      renderItem={renderJob}
      ListHeaderComponent={banners}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={jobs && <PaginationFooter query={query} />}
      onEndReached={jobs && query.loadNextPage}
    />
  );
}
