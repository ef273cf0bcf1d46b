import { StyleSheet } from 'react-native';
import { FieldMessage } from '../../../components/ui';
import { SPACING } from '../../../theme';

/** The error under a control in a card without padding. */
export function CellError({ message }) {
  return <FieldMessage message={message} style={styles.message} />;
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
