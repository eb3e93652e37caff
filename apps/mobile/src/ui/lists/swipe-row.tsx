import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useColors } from '../theme/theme';
import { DURATIONS_MS } from '../theme/tokens';
import { ListRow } from './list-row';
import { SwipeRowActions } from './swipe-row-actions';
import { resolveSwipeRelease, SWIPE_ACTIVATION_DISTANCE } from './swipe-row-release';
import type { SwipeRowProps } from './swipe-row.types';

const ACTIVATION_RANGE: [number, number] = [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE];

export function SwipeRow({ actions, onPress, ...rowProps }: SwipeRowProps): ReactNode {
  const colors = useColors();
  const [restingOffset, setRestingOffset] = useState(0);
  const offset = useSharedValue(0);
  const translationStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  // Hidden while the row is closed, because their fill would show at a list's antialiased corners.
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 }));

  const animateToOffset = (targetOffset: number): void => {
    setRestingOffset(targetOffset);
    offset.set(withTiming(targetOffset, { duration: DURATIONS_MS.segment }));
  };
  const closeRow = (): void => animateToOffset(0);
  const handleRelease = (releaseOffset: number): void => {
    const release = resolveSwipeRelease(releaseOffset, actions.length);
    animateToOffset(release.restingOffset);
    if (release.isFullSwipe) actions.at(-1)?.onPress();
  };
  const panGesture = Gesture.Pan()
    .withTestId('swipe-row')
    .activeOffsetX(ACTIVATION_RANGE)
    .failOffsetY(ACTIVATION_RANGE)
    .onUpdate(({ translationX }) => offset.set(Math.min(0, restingOffset + translationX)))
    .onEnd(({ translationX }, hasSucceeded) =>
      scheduleOnRN(handleRelease, restingOffset + (hasSucceeded ? translationX : 0)),
    );

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false}>
        <Animated.View style={[StyleSheet.absoluteFill, visibilityStyle]}>
          <SwipeRowActions actions={actions} onClose={closeRow} />
        </Animated.View>
        <Animated.View style={[{ backgroundColor: colors.surface }, translationStyle]}>
          <ListRow
            {...rowProps}
            accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
            }
            onPress={restingOffset === 0 ? onPress : closeRow}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
