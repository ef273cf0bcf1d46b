import { JobStatus } from '@kerbline/domain';
import { useQuery } from '@tanstack/react-query';
import { getDeviceTimeZone } from '../i18n/format';
import { PERSISTED_QUERY_OPTIONS } from '../services/accountCache';
import { fetchEarnings, fetchFeeAdjustmentsPage, fetchPayoutAccount } from '../services/earningsApi';
import { fetchDriverJobsPage } from '../services/jobApi';
import { queryKeys } from '../services/queryKeys';
import { usePagedQuery } from './usePagedQuery';

export function useEarnings() {
  const timeZone = getDeviceTimeZone();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.earnings(timeZone),
    queryFn: () => fetchEarnings(timeZone),
  });
}

export function useCompletedJobs() {
  return usePagedQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.completedJobs,
    fetchPage: (cursor) => fetchDriverJobsPage({ status: JobStatus.COMPLETED, order: 'desc' }, cursor),
  });
}

export function useFeeAdjustments() {
  return usePagedQuery({ queryKey: queryKeys.feeAdjustments, fetchPage: fetchFeeAdjustmentsPage });
}

export function usePayoutAccount() {
  return useQuery({ ...PERSISTED_QUERY_OPTIONS, queryKey: queryKeys.payoutAccount, queryFn: fetchPayoutAccount });
}
