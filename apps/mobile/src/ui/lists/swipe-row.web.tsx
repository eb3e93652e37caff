import { useRef, useState, type CSSProperties, type PointerEvent, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../basics/icon';
import { Touchable } from '../basics/touchable';
import { TransitionView } from '../motion/transition-view';
import { useColors, useScaledWidth } from '../theme/theme';
import { DURATIONS_MS, MIN_TARGET_SIZE, RADII } from '../theme/tokens';
import { ListRow } from './list-row';
import { SwipeRowActions } from './swipe-row-actions';
import { resolveSwipeRelease, SWIPE_ACTIVATION_DISTANCE } from './swipe-row-release';
import type { SwipeRowProps } from './swipe-row.types';

const CONTAINER_STYLE: CSSProperties = { position: 'relative', touchAction: 'pan-y pinch-zoom', userSelect: 'none' };

/** In a narrower window the buttons stack, which leaves the title more room. */
const BUTTON_ROW_MIN_WINDOW_WIDTH = 340;

/** Uses pointer events, so the web app downloads no gesture library. Each action is also a visible button. */
export function SwipeRow({ actions, onPress, ...rowProps }: SwipeRowProps): ReactNode {
  const colors = useColors();
  const isNarrow = useWindowDimensions().width < useScaledWidth(BUTTON_ROW_MIN_WINDOW_WIDTH);
  const startXRef = useRef<number | null>(null);
  const [restingOffset, setRestingOffset] = useState(0);
  const [dragOffset, setDragOffset] = useState<number | null>(null);
  const offset = dragOffset ?? restingOffset;

  const closeRow = (): void => setRestingOffset(0);
  const endDrag = (): void => {
    startXRef.current = null;
    setDragOffset(null);
  };
  const handlePointerMove = ({ buttons, clientX, currentTarget, pointerId }: PointerEvent): void => {
    if (startXRef.current === null) return;
    if (buttons !== 1) return endDrag();
    const translationX = clientX - startXRef.current;
    if (dragOffset === null && Math.abs(translationX) < SWIPE_ACTIVATION_DISTANCE) return;
    // The capturing element receives the click that ends the drag, so no control inside the row is pressed.
    currentTarget.setPointerCapture(pointerId);
    setDragOffset(Math.min(0, restingOffset + translationX));
  };
  const handlePointerUp = ({ clientX, currentTarget, pointerId }: PointerEvent): void => {
    const startX = startXRef.current;
    endDrag();
    if (startX === null || !currentTarget.hasPointerCapture(pointerId)) return;
    const release = resolveSwipeRelease(restingOffset + clientX - startX, actions.length);
    setRestingOffset(release.restingOffset);
    if (release.isFullSwipe) actions.at(-1)?.onPress();
  };

  const actionButtons = actions.map((action) => (
    <Touchable
      key={action.label}
      ignoresDoubleTap
      aria-label={`${action.label}: ${rowProps.title}`}
      style={[styles.button, offset !== 0 && styles.transparent]}
      onPress={offset === 0 ? action.onPress : closeRow}
    >
      <Icon name={action.icon} color="textTertiary" />
    </Touchable>
  ));
  return (
    <div
      style={CONTAINER_STYLE}
      onPointerDown={({ clientX }) => (startXRef.current = clientX)}
      onPointerMove={handlePointerMove}
      onPointerUp={handlePointerUp}
      onPointerCancel={endDrag}
      // The browser would drag a row that is a link, and cancel the pointer.
      onDragStart={(event) => event.preventDefault()}
    >
      {offset !== 0 && <SwipeRowActions actions={actions} onClose={closeRow} />}
      <TransitionView
        durationMs={dragOffset === null ? DURATIONS_MS.segment : 0}
        style={{ backgroundColor: colors.surface, transform: [{ translateX: offset }] }}
      >
        <ListRow
          {...rowProps}
          ignoresDoubleTap
          trailingControl={isNarrow ? <View>{actionButtons}</View> : actionButtons}
          onPress={offset === 0 ? onPress : closeRow}
        />
      </TransitionView>
    </div>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
  transparent: { opacity: 0 },
});
