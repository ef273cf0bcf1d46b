import { StyleSheet } from 'react-native';
import { Touchable, Typography } from '../../../components/ui';
import { MIN_TOUCH_SIZE, SPACING, TONES } from '../../../theme';

/** A text button at the end of a Banner of the same `tone`. */
export function BannerAction({ tone = 'warning', label, onPress }) {
  return (
    <Touchable aria-label={label} style={styles.action} onPress={() => onPress()}>
      <Typography variant="control" color={TONES[tone].text} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
    paddingVertical: SPACING.md,
  },
  label: { textDecorationLine: 'underline' },
});
