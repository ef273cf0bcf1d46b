import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { Row } from './Row';
import { Typography } from './Typography';

/** The label above a group: `<SectionHeader title="Today" detail="2 jobs" />`. It sits close to the next card. */
export function SectionHeader({ title, detail, style }) {
  return (
    <Row justify="space-between" isWrapping style={[styles.header, style]}>
      <Typography role="heading" variant="sectionLabel" color="textSecondary" style={styles.title}>
        {title}
      </Typography>
      {Boolean(detail) && (
        <Typography variant="small" color="textSecondary">
          {detail}
        </Typography>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.xs, marginBottom: -SPACING.xs },
  title: { flexShrink: 1 },
});
