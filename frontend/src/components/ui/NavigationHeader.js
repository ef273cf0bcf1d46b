import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '../../theme';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Typography } from './Typography';

const MIN_WINDOW_WIDTH = 320;

const LEADING_BUTTONS = {
  back: { icon: 'chevron-back', labelKey: 'common.back' },
  close: { icon: 'close', labelKey: 'common.close' },
};

/**
 * A screen's title row. `variant` is "back", "close" or "tab" (no button, larger title). Children are its actions.
 *
 *   <NavigationHeader title="Today, 14:30" subtitle="Helen Ashworth"><JobStatusBadge status="taken" /></NavigationHeader>
 */
export function NavigationHeader({ variant = 'back', title, subtitle, onBack, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const button = LEADING_BUTTONS[variant];

  // The title is large already and shares its row with buttons, so it grows only as far as the window allows.
  const maxTitleScale = Math.max(1, useWindowDimensions().width / MIN_WINDOW_WIDTH);
  return (
    <Row gap="md" style={styles.header}>
      {button && <IconButton icon={button.icon} label={t(button.labelKey)} onPress={onBack ?? navigation.goBack} />}
      <Column isFlexible>
        {Boolean(title) && (
          <Typography role="heading" variant={button ? 'heading2' : 'heading1'} maxFontSizeMultiplier={maxTitleScale}>
            {title}
          </Typography>
        )}
        {Boolean(subtitle) && (
          <Typography variant="small" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Typography>
        )}
      </Column>
      {children && <Row>{children}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
