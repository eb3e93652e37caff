import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type StyleProp, type ViewStyle } from 'react-native';
import { DURATIONS_MS, TransitionView } from '../../ui';
import type { Point } from './chart-geometry';

interface ChartFrameProps extends PropsWithChildren {
  /** The chart's values as text, for assistive technology. */
  description: string;
  style: StyleProp<ViewStyle>;
  testID: string;
  onWidthChange?: (width: number) => void;
  /** Receives the position of a touch or of the mouse within the frame, and null when the mouse leaves. */
  onPointerChange: (position: Point | null) => void;
}

/** Fades a chart in and tracks touch and hover over it. */
export function ChartFrame({
  description,
  style,
  testID,
  onWidthChange,
  onPointerChange,
  children,
}: ChartFrameProps): ReactNode {
  const [hasLayout, setHasLayout] = useState(false);
  const handleTouch = ({ nativeEvent }: GestureResponderEvent): void =>
    onPointerChange({ x: nativeEvent.locationX, y: nativeEvent.locationY });
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      testID={testID}
      style={style}
      onLayout={({ nativeEvent }) => {
        setHasLayout(true);
        onWidthChange?.(nativeEvent.layout.width);
      }}
    >
      <TransitionView durationMs={DURATIONS_MS.chart} style={[styles.layer, !hasLayout && styles.hidden]}>
        {children}
      </TransitionView>
      {/* It has no children, so event coordinates are always relative to the frame. */}
      <View
        style={styles.layer}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        onPointerMove={({ nativeEvent }) => onPointerChange({ x: nativeEvent.offsetX, y: nativeEvent.offsetY })}
        onPointerLeave={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && onPointerChange(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0 },
  hidden: { opacity: 0, transform: [{ scale: 0.94 }] },
});
