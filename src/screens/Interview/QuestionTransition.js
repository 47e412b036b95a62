import { useLayoutEffect, useRef } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { commonStyles } from '../../theme/commonStyles.js';

const SLIDE_DISTANCE = 24;
/** Partial, so that the question can be read from its first frame. */
const FADE_AMOUNT = 0.5;
const TIMING = { duration: 180, easing: Easing.out(Easing.quad) };

/** Slides `children` in from the side toward which `questionNumber` moved. */
export function QuestionTransition({ questionNumber, children }) {
  const isMotionReduced = useReducedMotion();
  const previousNumberRef = useRef(questionNumber);
  // From -1 (left of the resting position) to 1 (right of it).
  const displacement = useSharedValue(0);

  useLayoutEffect(() => {
    const direction = Math.sign(questionNumber - previousNumberRef.current);
    previousNumberRef.current = questionNumber;
    if (direction !== 0 && !isMotionReduced) {
      displacement.set(
        withSequence(
          withTiming(direction, { duration: 0 }),
          withTiming(0, TIMING),
        ),
      );
    }
  }, [displacement, isMotionReduced, questionNumber]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - FADE_AMOUNT * Math.abs(displacement.get()),
    transform: [{ translateX: displacement.get() * SLIDE_DISTANCE }],
  }));

  return (
    <Animated.View style={[commonStyles.fill, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
