import { StyleSheet } from 'react-native';
import { MIN_TEXT_COLUMN_WIDTH } from '../../theme';
import { Column } from './Column';
import { Row } from './Row';
import { Typography } from './Typography';

/** Rows of `{ label, value }`, with the value at the right edge. */
export function DescriptionList({ items }) {
  return (
    <Column gap="sm">
      {items.map(({ label, value }) => (
        <Row key={label} align="flex-start" justify="flex-end" isWrapping>
          <Typography color="textSecondary" style={styles.label}>
            {label}
          </Typography>
          <Typography variant="bodySemibold">{value}</Typography>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, minWidth: MIN_TEXT_COLUMN_WIDTH },
});
