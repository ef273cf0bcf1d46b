import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { TRANSITION_MS } from '../../theme';

const SLIDE_DISTANCE = 64;

function createSlideAnimation(translateY) {
  return Animated.timing(translateY, { toValue: 0, duration: TRANSITION_MS, useNativeDriver: true });
}

/** Slides a sheet in by `translateY`. Dragging the view with `dragHandlers` down moves the sheet and calls `onClose`. */
export function useSheetSlide(onClose) {
  const isMotionReduced = useIsMotionReduced();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE));
  const dragStartY = useRef(0);

  useEffect(() => {
    const animation = createSlideAnimation(translateY);
    animation.start();
    return animation.stop;
  }, [translateY]);

  const getDragDistance = ({ nativeEvent }) => Math.max(0, nativeEvent.pageY - dragStartY.current);
  const slideBack = () => createSlideAnimation(translateY).start();
  const dragHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent }) {
      dragStartY.current = nativeEvent.pageY;
    },
    onResponderMove: (event) => translateY.setValue(getDragDistance(event)),
    onResponderTerminate: slideBack,
    onResponderRelease(event) {
      // A busy sheet ignores onClose, so it returns to its position in any case.
      slideBack();
      if (getDragDistance(event) > SLIDE_DISTANCE) {
        onClose();
      }
    },
  };

  return { translateY, dragHandlers };
}
