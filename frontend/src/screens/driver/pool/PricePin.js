import { StyleSheet, View } from 'react-native';
import { Icon, Row, Typography } from '../../../components/ui';
import { MIN_TOUCH_SIZE, RADIUS, RAISED_SHADOW, SPACING, useTheme } from '../../../theme';

const VARIANTS = {
  default: { fill: 'surfaceSelected', content: 'text' },
  urgent: { fill: 'danger', content: 'onPrimary', icon: 'flash' },
  selected: { fill: 'primary', content: 'onPrimary' },
};

/** A map pin whose tip is at the bottom centre. `variant` is "default", "urgent" or "selected". */
export function PricePin({ price, otherJobCount, variant }) {
  const { colors } = useTheme();
  const { fill, content, icon } = VARIANTS[variant];
  return (
    <View style={styles.pin}>
      <Row gap="xs" style={[styles.bubble, { backgroundColor: colors[fill] }]}>
        {icon && <Icon name={icon} size={14} color={content} />}
        <Typography variant="bodySemibold" color={content} allowFontScaling={false}>
          {price}
        </Typography>
        {otherJobCount > 0 && (
          <Typography variant="caption" color={content} allowFontScaling={false}>{`+${otherJobCount}`}</Typography>
        )}
      </Row>
      <View style={[styles.tip, { backgroundColor: colors[fill] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.xs,
    paddingBottom: 2,
  },
  bubble: { paddingHorizontal: SPACING.md, paddingVertical: 6, borderRadius: RADIUS.full, ...RAISED_SHADOW },
  tip: { width: 10, height: 10, marginTop: -6, transform: [{ rotate: '45deg' }] },
});
