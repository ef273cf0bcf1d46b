import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING, TRANSITION_MS } from '../../theme';
import { Column } from './Column';
import { ToastHost } from './ToastHost';
import { Typography } from './Typography';
import { useScreenInsets } from './useScreenInsets';

const SLIDE_DISTANCE = 64;

/**
 * A modal sheet that is open while it is mounted. The scrim and Android's back button call `onClose`.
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
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE));

  useEffect(() => {
    const animation = Animated.timing(translateY, { toValue: 0, duration: TRANSITION_MS, useNativeDriver: true });
    animation.start();
    return animation.stop;
  }, [translateY]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top + MIN_TOUCH_SIZE }]}>
        <Pressable role="button" aria-label={t('common.close')} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Animated.View
          style={[
            styles.sheet,
            !isScrollable && styles.fill,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.handle} />
          <Column gap="xs" style={styles.header}>
            <Typography role="heading" variant="sheetTitle">
              {title}
            </Typography>
            {Boolean(subtitle) && <Typography color="textSecondary">{subtitle}</Typography>}
          </Column>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fill]}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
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
    borderRadius: RADIUS.full,
    backgroundColor: colors.progressTrack,
  },
  header: { padding: SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));
