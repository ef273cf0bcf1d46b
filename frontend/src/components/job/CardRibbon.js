import { StyleSheet } from 'react-native';
import { SPACING, TONES, useTheme } from '../../theme';
import { Icon, Row, Typography } from '../ui';

/** The tinted strip at the top of a job card. */
export function CardRibbon({ tone, icon, title, detail, style }) {
  const { colors } = useTheme();
  const { text, fill } = TONES[tone];
  return (
    <Row justify="space-between" isWrapping style={[styles.ribbon, { backgroundColor: colors[fill] }, style]}>
      <Row gap="xs" style={styles.shrinking}>
        <Icon name={icon} size={15} color={text} />
        <Typography variant="smallSemibold" color={text} style={styles.shrinking}>
          {title}
        </Typography>
      </Row>
      <Typography variant="caption" color={text}>
        {detail}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  ribbon: { paddingHorizontal: SPACING.lg, paddingVertical: 7 },
  shrinking: { flexShrink: 1 },
});
