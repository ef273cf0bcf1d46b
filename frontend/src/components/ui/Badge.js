import { StyleSheet } from 'react-native';
import { RADIUS, TONES, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Typography } from './Typography';

/**
 * A status word in a pill. `isOutlined` sets it off from the screen's background.
 *
 *   <Badge tone="success" icon="cash-outline" label="Cash" />
 */
export function Badge({ label, tone = 'neutral', icon, isOutlined, allowFontScaling, style }) {
  const { colors } = useTheme();
  const { text, fill, border } = TONES[tone];
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: colors[fill], borderColor: colors[isOutlined ? border : fill] }, style]}
    >
      {icon && <Icon name={icon} size={14} color={text} />}
      <Typography variant="captionSemibold" color={text} allowFontScaling={allowFontScaling} style={styles.label}>
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 26,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
