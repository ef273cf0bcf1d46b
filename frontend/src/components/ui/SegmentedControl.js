import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, RAISED_SHADOW, SPACING } from '../../theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/**
 * A choice among a few `{ value, label }` options. Segments that do not fit wrap to a second row.
 * `isOnSurface` gives the lighter track for a card or a sheet.
 */
export function SegmentedControl({ label, options, value, onChange, isDisabled, isOnSurface, style }) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isOnSurface && styles.surfaceTrack, isDisabled && styles.disabled, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Typography variant="control" color={isSelected ? 'text' : 'textSecondary'}>
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.tabBar, backgroundColor: colors.controlTrack },
  surfaceTrack: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: 0.6 },
  segment: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, padding: SPACING.xs },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.gradientCard,
  },
  selectedThumb: { backgroundColor: colors.surfaceSelected, ...RAISED_SHADOW },
}));
