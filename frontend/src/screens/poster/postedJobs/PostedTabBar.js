import { PostedTab } from '@kerbline/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Touchable, Typography } from '../../../components/ui';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { createThemedStyles, MIN_TOUCH_SIZE, SPACING } from '../../../theme';

/** The five status tabs. `counts` is undefined while unknown. The row scrolls if large text makes it too wide. */
export function PostedTabBar({ selectedTab, counts, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();

  function renderTab(tab) {
    const isSelected = tab === selectedTab;
    const label = t(`posted.tabs.${tab}`);
    return (
      <Touchable
        key={tab}
        role="tab"
        aria-label={counts ? `${counts[tab]} ${label}` : label}
        aria-selected={isSelected}
        style={[styles.tab, isNarrow && styles.scrollingTab, isSelected && styles.selectedTab]}
        onPress={() => onSelect(tab)}
      >
        <Typography variant="heading3" color={isSelected ? 'primaryText' : 'text'}>
          {counts?.[tab] ?? '–'}
        </Typography>
        <Typography
          variant={isSelected ? 'smallSemibold' : 'small'}
          color={isSelected ? 'primaryText' : 'textSecondary'}
        >
          {label}
        </Typography>
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {Object.values(PostedTab).map(renderTab)}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { marginBottom: SPACING.xs, borderBottomWidth: 1, borderColor: colors.border },
  tabs: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 3,
    borderColor: colors.transparent,
  },
  scrollingTab: { paddingHorizontal: SPACING.sm },
  selectedTab: { borderColor: colors.primary },
}));
