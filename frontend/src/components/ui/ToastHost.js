import { View } from 'react-native';
import Toast from 'react-native-toast-message';
import { CONTROL_HEIGHT, createThemedStyles, FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';
import { Banner } from './Banner';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';
import { Typography } from './Typography';
import { useScreenInsets } from './useScreenInsets';

/** Covers the header beside its back button, because the screen's first card shows the result of the action. */
function SuccessToast({ title, message }) {
  const styles = useStyles();
  return (
    <Row role="alert" style={styles.success}>
      <Icon name="checkmark-circle" color="onPrimary" />
      <Column isFlexible>
        <Typography variant="control" color="onPrimary">
          {title}
        </Typography>
        {Boolean(message) && (
          <Typography variant="small" color="onPrimary">
            {message}
          </Typography>
        )}
      </Column>
    </Row>
  );
}

/** Needs the full width, so it stays below the header's buttons. */
function ErrorToast({ title, message }) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.error}>
      <Banner tone="danger" icon="alert-circle" title={title} message={message} style={FLOATING_SHADOW} />
    </View>
  );
}

const TOAST_CONFIG = {
  success: ({ isVisible, text1, text2 }) => isVisible && <SuccessToast title={text1} message={text2} />,
  error: ({ isVisible, text1, text2 }) => isVisible && <ErrorToast title={text1} message={text2} />,
};

/** Displays toasts. The most recently mounted host is used, so each Modal mounts its own. */
export function ToastHost() {
  const insets = useScreenInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.xs} />;
}

const useStyles = createThemedStyles((colors) => ({
  success: {
    alignSelf: 'stretch',
    minHeight: MIN_TOUCH_SIZE,
    marginLeft: SPACING.lg + MIN_TOUCH_SIZE + SPACING.sm,
    marginRight: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
    backgroundColor: colors.successText,
    ...FLOATING_SHADOW,
  },
  error: { alignSelf: 'stretch', marginTop: CONTROL_HEIGHT + SPACING.xs, marginHorizontal: SPACING.lg },
}));
