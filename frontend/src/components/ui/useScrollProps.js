import { useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { SPACING, useTheme } from '../../theme';
import { useScreenInsets } from './useScreenInsets';

/**
 * Returns the props that a screen's ScrollView or FlatList shares: gutters, keyboard taps and pull to refresh.
 *
 *   <FlatList {...useScrollProps({ onRefresh: query.refetch })} data={jobs} renderItem={renderJob} />
 */
export function useScrollProps({ onRefresh, progressViewOffset, hasFooter, gap = SPACING.md } = {}) {
  const { colors } = useTheme();
  const { contentBottom } = useScreenInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, { gap, paddingBottom: hasFooter ? SPACING.lg : contentBottom }],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={colors.textSecondary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
        progressViewOffset={progressViewOffset}
        onRefresh={refreshContent}
      />
    ),
  };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
