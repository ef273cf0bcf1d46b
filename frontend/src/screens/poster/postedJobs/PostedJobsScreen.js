import { MAX_NAME_LENGTH, PostedTab } from '@kerbline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row, Screen, SearchField } from '../../../components/ui';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePostedJobs } from '../../../hooks/usePostedJobs';
import { SPACING } from '../../../theme';
import { PostedJobList } from './PostedJobList';
import { PostedJobsHeader } from './PostedJobsHeader';
import { PostedTabBar } from './PostedTabBar';

function SearchHeader({ text, onChangeText, onClose }) {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.searchHeader}>
      <SearchField
        autoFocus
        label={t('posted.searchLabel')}
        value={text}
        maxLength={MAX_NAME_LENGTH}
        style={styles.searchField}
        onChangeText={onChangeText}
      />
      <Button variant="link" label={t('common.cancel')} onPress={onClose} />
    </Row>
  );
}

/** The selected tab is the route param `tab`, so that other screens can select one. */
export function PostedJobsScreen({ navigation, route }) {
  const tab = route.params?.tab ?? PostedTab.OPEN;
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState(null);
  const search = useDebouncedValue(searchText?.trim() ?? '');
  const query = usePostedJobs({ tab, search });
  const selectTab = (nextTab) => navigation.setParams({ tab: nextTab });

  const header = (
    <>
      {searchText === null ? (
        <PostedJobsHeader onSearch={() => setSearchText('')} />
      ) : (
        <SearchHeader text={searchText} onChangeText={setSearchText} onClose={() => setSearchText(null)} />
      )}
      <PostedTabBar selectedTab={tab} counts={query.firstPage?.tabCounts} onSelect={selectTab} />
    </>
  );
  return (
    <Screen header={header}>
      <PostedJobList
        key={tab}
        query={query}
        tab={tab}
        search={search}
        onSelectTab={selectTab}
        onClearSearch={() => setSearchText(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchHeader: { paddingHorizontal: SPACING.lg },
  searchField: { flex: 1 },
});
