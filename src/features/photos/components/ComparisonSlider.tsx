import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FIXED_COLORS } from '../../../shared/theme/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../shared/theme/tokens';
import { IconCircle } from '../../../shared/ui/IconCircle';

const INITIAL_PERCENT = 50;
const STEP_PERCENT = 10;
/** A drag that is not yet this far sideways can still scroll the screen. */
const DRAG_THRESHOLD = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ComparisonSliderProps {
  before: ReactNode;
  after: ReactNode;
}

/** Shows `before` left of a divider and `after` right of it. A drag or a tap moves the divider. */
export function ComparisonSlider({ before, after }: ComparisonSliderProps): ReactNode {
  const { t } = useTranslation();
  const [width, setWidth] = useState(1);
  const percent = useSharedValue(INITIAL_PERCENT);
  // `percent` changes on the UI thread. This copy, for screen readers, is set when a gesture ends.
  const [settledPercent, setSettledPercent] = useState(INITIAL_PERCENT);

  function moveDivider({ x }: { x: number }): void {
    'worklet';
    percent.set(clamp((100 * x) / width, 0, 100));
  }

  function settleDivider(position: { x: number }): void {
    'worklet';
    moveDivider(position);
    scheduleOnRN(setSettledPercent, Math.round(percent.get()));
  }

  function stepDivider({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? STEP_PERCENT : -STEP_PERCENT;
    const newPercent = clamp(settledPercent + step, 0, 100);
    percent.set(newPercent);
    setSettledPercent(newPercent);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(moveDivider)
      .onEnd(settleDivider),
    Gesture.Tap().maxDistance(DRAG_THRESHOLD).onEnd(settleDivider),
  );
  // The clip moves left and its content equally far right, so a drag needs no layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${percent.get() - 100}%` }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${100 - percent.get()}%` }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS derives the adjustable trait from this value only, not from role="slider".
        accessibilityRole="adjustable"
        aria-label={t('photos.compare.divider')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={settledPercent}
        aria-valuetext={t('photos.compare.dividerValue', { percent: settledPercent })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepDivider}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={styles.layer}>{after}</View>
        <Animated.View style={[styles.layer, styles.clip, clipStyle]}>
          <Animated.View style={[styles.layer, contentStyle]}>{before}</Animated.View>
        </Animated.View>
        <Animated.View style={[styles.layer, styles.divider, clipStyle]}>
          <View style={styles.handle}>
            <IconCircle
              icon="unfold-more-vertical"
              size={MIN_TARGET_SIZE}
              color="pictureBackground"
              background="onPicture"
            />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1 },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  clip: { overflow: 'hidden' },
  divider: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingBottom: RADIUS.card + SPACING.md,
    borderRightWidth: 2,
    borderColor: FIXED_COLORS.onPicture,
  },
  handle: {
    marginRight: -MIN_TARGET_SIZE / 2 - 1,
    borderRadius: RADIUS.round,
    boxShadow: `0 2px 10px ${FIXED_COLORS.backdrop}`,
  },
});
