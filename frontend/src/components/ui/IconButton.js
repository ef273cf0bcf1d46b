import { createThemedStyles, FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS } from '../../theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A 48 dp icon control. `variant` is "outline", "floating" (above a map) or "plain".
 *
 *   <IconButton icon="notifications-outline" label="Notifications" count={2} onPress={openInbox} />
 */
export function IconButton({
  icon,
  iconSize = 22,
  label,
  color = 'text',
  variant = 'outline',
  count,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...touchableProps}>
      <Icon name={icon} size={iconSize} color={color} />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  floating: { backgroundColor: colors.surface, ...FLOATING_SHADOW },
  count: { top: -4, right: -4 },
}));
