import { StatusBar } from 'expo-status-bar';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';
import { Column } from './Column';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ToastHost } from './ToastHost';
import { Typography } from './Typography';
import { useScreenInsets } from './useScreenInsets';
import { useSheetSlide } from './useSheetSlide';

/**
 * A modal sheet that is open while it is mounted. The scrim, a drag and Android's back button call `onClose`.
 * iOS presents one Modal at a time: change the content of an open sheet instead of mounting a sibling.
 *
 *   {isOpen && <BottomSheet title="Pickup date" onClose={closeSheet}>…</BottomSheet>}
 *
 * With `isScrollable={false}` the sheet has its full height and a child, such as a FlatList, scrolls.
 */
export function BottomSheet({ title, subtitle, footer, isScrollable = true, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useScreenInsets();
  const isMotionReduced = useIsMotionReduced();
  const { translateY, dragHandlers } = useSheetSlide(onClose);
  const isNarrow = useIsNarrowLayout();
  const scrollRef = useRef(null);

  // Above a keyboard, or with large text, a fixed header and footer would hide the consequences of the action.
  const isFrameScrolling = (useIsKeyboardVisible() || isNarrow) && isScrollable;
  const headerView = (
    <Column gap="xs" style={styles.header}>
      <Typography role="heading" variant="sheetTitle">
        {title}
      </Typography>
      {Boolean(subtitle) && <Typography color="textSecondary">{subtitle}</Typography>}
    </Column>
  );
  const contentView = <View style={[styles.content, !isScrollable && styles.fill]}>{children}</View>;
  const footerView = footer && <View style={styles.footer}>{footer}</View>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onShow={() => scrollRef.current?.flashScrollIndicators()}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.keyboardOffset}
        style={[styles.container, { paddingTop: insets.top + MIN_TOUCH_SIZE }]}
      >
        <Pressable role="button" aria-label={t('common.close')} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Animated.View
          style={[
            styles.sheet,
            !isScrollable && styles.fill,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
          onAccessibilityEscape={onClose}
        >
          <View {...dragHandlers}>
            <View style={styles.handle} />
            {!isFrameScrolling && headerView}
          </View>
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              persistentScrollbar
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
            >
              {isFrameScrolling && headerView}
              {contentView}
              {isFrameScrolling && footerView}
            </ScrollView>
          ) : (
            contentView
          )}
          {!isFrameScrolling && footerView}
        </Animated.View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
      <ToastHost />
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 4,
    marginTop: SPACING.sm,
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.full,
    backgroundColor: colors.progressTrack,
  },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));
