import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Row, Touchable, Typography } from '../../../components/ui';
import { MIN_TEXT_COLUMN_WIDTH, SPACING } from '../../../theme';

/** A list row with an amount at its right. It opens the job `jobId`. */
export function JobAmountItem({ jobId, title, subtitle, amount, amountNote, noteColor = 'textSecondary' }) {
  const navigation = useNavigation();
  return (
    <Touchable style={styles.item} onPress={() => navigation.navigate('Job', { jobId })}>
      <Row align="baseline" justify="flex-end" isWrapping>
        <Typography variant="bodySemibold" style={styles.title}>
          {title}
        </Typography>
        <Typography variant="heading3">{amount}</Typography>
      </Row>
      <Row justify="space-between" isWrapping>
        <Typography variant="small" color="textSecondary">
          {subtitle}
        </Typography>
        <Typography variant="small" color={noteColor}>
          {amountNote}
        </Typography>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  title: { flex: 1, minWidth: MIN_TEXT_COLUMN_WIDTH },
});
