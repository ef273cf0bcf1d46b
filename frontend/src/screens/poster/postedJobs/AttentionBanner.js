import { AttentionReason, PostedTab } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { joinDetails } from '../../../i18n/format';

// Most pressing first.
const TABS_BY_REASON = {
  [AttentionReason.PROBLEM]: PostedTab.IN_PROGRESS,
  [AttentionReason.AT_RISK]: PostedTab.ASSIGNED,
  [AttentionReason.OVERDUE]: PostedTab.OPEN,
  [AttentionReason.LOCATION_MISMATCH]: PostedTab.IN_PROGRESS,
};

/** Sums up `counts`, a map from attention reason to job count. A tap selects the next tab that has such a job. */
export function AttentionBanner({ counts, selectedTab, onSelectTab }) {
  const { t } = useTranslation();
  const reasons = Object.keys(TABS_BY_REASON).filter((reason) => counts?.[reason] > 0);
  if (reasons.length === 0) {
    return null;
  }
  const tabs = [...new Set(reasons.map((reason) => TABS_BY_REASON[reason]))];
  const nextTab = tabs[(tabs.indexOf(selectedTab) + 1) % tabs.length];
  return (
    <Banner
      icon="alert-circle"
      title={t('posted.attention', { count: reasons.reduce((sum, reason) => sum + counts[reason], 0) })}
      message={joinDetails(
        ...reasons.map((reason) => t(`posted.attentionCounts.${reason}`, { count: counts[reason] })),
      )}
      onPress={nextTab === selectedTab ? undefined : () => onSelectTab(nextTab)}
    />
  );
}
