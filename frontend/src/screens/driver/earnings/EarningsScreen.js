import { getLocalDate, getReportedEarnings } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { NotificationBell } from '../../../components/NotificationBell';
import {
  Button,
  ConnectivityBanner,
  EmptyState,
  ErrorState,
  ListSkeleton,
  NavigationHeader,
  PagedCardList,
  Screen,
  ScrollScreen,
  SectionHeader,
  Skeleton,
} from '../../../components/ui';
import { useCompletedJobs, useEarnings } from '../../../hooks/useEarnings';
import { useServerNow } from '../../../hooks/useServerNow';
import { formatAmount, getDeviceTimeZone, joinDetails } from '../../../i18n/format';
import { formatPickupTime, formatRoute } from '../../../i18n/formatJob';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme';
import { EarningsOverview } from './EarningsOverview';
import { JobAmountItem } from './JobAmountItem';

function CompletedJobItem({ job, now }) {
  const { t } = useTranslation();
  return (
    <JobAmountItem
      jobId={job.id}
      title={formatRoute(job)}
      subtitle={joinDetails(formatPickupTime(job, now), t(`job.paymentMethods.${job.paymentMethod}`))}
      amount={formatAmount(getReportedEarnings(job), job.currency)}
      amountNote={
        job.fee > 0
          ? t(`earnings.feeNotes.${job.paymentMethod}`, { fee: formatAmount(job.fee, job.currency) })
          : t('job.noFee')
      }
    />
  );
}

function CompletedJobsHeader({ earnings, today }) {
  const { t } = useTranslation();
  const todayAmounts = earnings.series.week
    .filter(({ date }) => date === today)
    .map(({ amount, currency }) => formatAmount(amount, currency));

  return (
    <SectionHeader
      title={t('earnings.completedJobs')}
      detail={todayAmounts.length > 0 && `${t('time.today')} ${joinDetails(...todayAmounts)}`}
    />
  );
}

function EarningsSkeleton() {
  return (
    <ListSkeleton rowCount={2}>
      <Skeleton height={MIN_TOUCH_SIZE} radius={RADIUS.full} />
      <Skeleton height={180} />
      <Skeleton height={116} />
    </ListSkeleton>
  );
}

export function EarningsScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const today = getLocalDate(now, getDeviceTimeZone());
  const earningsQuery = useEarnings();
  const jobsQuery = useCompletedJobs();
  const header = (
    <NavigationHeader variant="tab" title={t('tabs.Earnings')}>
      <NotificationBell />
    </NavigationHeader>
  );

  if (!earningsQuery.data) {
    return (
      <ScrollScreen header={header}>
        {earningsQuery.isFetched ? <ErrorState onRetry={earningsQuery.refetch} /> : <EarningsSkeleton />}
      </ScrollScreen>
    );
  }
  const emptyState = (
    <EmptyState isCompact icon="wallet-outline" title={t('earnings.emptyTitle')} message={t('earnings.emptyMessage')}>
      <Button variant="link" label={t('calendar.findJob')} onPress={() => navigation.navigate('Pool')} />
    </EmptyState>
  );
  return (
    <Screen header={header}>
      <PagedCardList
        query={jobsQuery}
        renderItem={(job) => <CompletedJobItem job={job} now={now} />}
        emptyState={emptyState}
        onRefresh={() => Promise.all([earningsQuery.refetch(), jobsQuery.refetch()])}
      >
        <ConnectivityBanner query={earningsQuery} />
        <EarningsOverview earnings={earningsQuery.data} today={today} />
        <CompletedJobsHeader earnings={earningsQuery.data} today={today} />
      </PagedCardList>
    </Screen>
  );
}
