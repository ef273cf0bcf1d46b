import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

/**
 * An icon tile, a title and one sentence, centred in the free space. Children are the next actions.
 * `isCompact` is for a section below other content.
 */
export function EmptyState({ icon, iconColor = 'primaryText', title, message, isCompact, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View style={[styles.tile, isCompact && styles.compactTile]}>
        <Icon name={icon} size={isCompact ? 24 : 34} color={iconColor} />
      </View>
      <Typography role="heading" variant={isCompact ? 'heading3' : 'heading2'} align="center">
        {title}
      </Typography>
      <Typography color="textSecondary" align="center">
        {message}
      </Typography>
      {children && <View style={[styles.actions, isCompact && styles.compactActions]}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xl },
  tile: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADIUS.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  actions: { minWidth: 232, maxWidth: '100%', gap: SPACING.xs, marginTop: SPACING.lg },
  compactContainer: { gap: SPACING.xs, paddingVertical: SPACING.md },
  compactTile: { width: 56, height: 56, marginBottom: SPACING.sm, borderRadius: RADIUS.card },
  compactActions: { marginTop: SPACING.sm },
}));
