import { StyleSheet } from 'react-native';
import { SPACING, TONES } from '../../theme';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';
import { Typography } from './Typography';

const ICONS_BY_TONE = { danger: 'alert-circle', success: 'checkmark-circle', neutral: 'information-circle-outline' };

/** The error or hint under a field. The first of two lines is its title. Renders nothing without `message`. */
export function FieldMessage({ message, tone = 'danger', style }) {
  if (!message) {
    return null;
  }
  const color = TONES[tone].text;
  const [firstLine, secondLine] = message.split('\n');
  return (
    <Row align="flex-start" role={tone === 'danger' ? 'alert' : undefined} style={[styles.row, style]}>
      <Icon name={ICONS_BY_TONE[tone]} size={17} color={color} />
      <Column isFlexible>
        <Typography variant={secondLine ? 'smallSemibold' : 'small'} color={color}>
          {firstLine}
        </Typography>
        {Boolean(secondLine) && (
          <Typography variant="small" color={color}>
            {secondLine}
          </Typography>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.xs },
});
