import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { CONTROL_HEIGHT, SPACING } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/**
 * A row with an `icon` name or a `leading` element. With `onPress` it is a button with a chevron.
 *
 *   <ListItem icon="call-outline" title="Phone" value="+356 7900 0142" onPress={editPhone} />
 */
export function ListItem({ icon, leading, title, subtitle, value, trailing, onPress, ...containerProps }) {
  const Container = onPress ? Touchable : View;
  const isNarrow = useIsNarrowLayout();
  return (
    <Container style={styles.item} onPress={onPress} {...containerProps}>
      {icon ? <Icon name={icon} size={22} color="textSecondary" /> : leading}
      <View style={styles.text}>
        <Typography variant={leading ? 'bodySemibold' : 'bodyMedium'}>{title}</Typography>
        {Boolean(value) && isNarrow && <Typography color="textSecondary">{value}</Typography>}
        {Boolean(subtitle) && (
          <Typography variant="small" color="textSecondary">
            {subtitle}
          </Typography>
        )}
      </View>
      {Boolean(value) && !isNarrow && (
        <Typography color="textSecondary" align="right" style={styles.value}>
          {value}
        </Typography>
      )}
      {trailing}
      {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" style={styles.chevron} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '50%' },
  chevron: { marginLeft: -SPACING.xs },
});
