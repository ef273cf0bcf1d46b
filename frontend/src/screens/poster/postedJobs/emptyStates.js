import { PostedTab, Role } from '@kerbline/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useProfile';

const ICONS_BY_TAB = {
  [PostedTab.OPEN]: 'paper-plane-outline',
  [PostedTab.ASSIGNED]: 'person-outline',
  [PostedTab.IN_PROGRESS]: 'car-outline',
  [PostedTab.DONE]: 'checkmark-done-outline',
  [PostedTab.CANCELLED]: 'close-circle-outline',
};

export function EmptyTab({ tab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  return (
    <EmptyState
      icon={ICONS_BY_TAB[tab]}
      title={t(`posted.empty.${tab}.title`)}
      message={t(`posted.empty.${tab}.message`)}
    >
      <Button
        label={t('posted.postJob')}
        onPress={() => navigation.navigate(role === Role.AGENCY ? 'NewJob' : 'PostJob')}
      />
    </EmptyState>
  );
}

/** `tabCounts` counts the matches, so it shows whether another tab has one. */
export function EmptySearchResult({ tabCounts, onSelectTab, onClearSearch }) {
  const { t } = useTranslation();
  const matchingTab = Object.values(PostedTab).find((tab) => tabCounts[tab] > 0);
  if (matchingTab) {
    return (
      <EmptyState isCompact icon="search" title={t('posted.otherTabTitle')} message={t('posted.otherTabMessage')}>
        <Button
          variant="link"
          label={t('posted.showTab', { tab: t(`posted.tabs.${matchingTab}`) })}
          onPress={() => onSelectTab(matchingTab)}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState isCompact icon="search" title={t('posted.noMatchTitle')} message={t('posted.noMatchMessage')}>
      <Button variant="link" label={t('posted.showAll')} onPress={onClearSearch} />
    </EmptyState>
  );
}
