import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** A pill-shaped choice or filter. `hasChevron` shows that it opens a sheet. */
export function Chip({ label, isSelected, hasChevron, style, ...touchableProps }) {
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'text';
  return (
    <Touchable aria-label={label} style={[styles.chip, isSelected && styles.selected, style]} {...touchableProps}>
      <Typography variant="control" color={color}>
        {label}
      </Typography>
      {hasChevron && <Icon name="chevron-down" size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primaryBorder, backgroundColor: colors.primaryFill },
}));
