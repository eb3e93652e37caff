import type { ReactNode } from 'react';
import { View } from 'react-native';
import { playHaptic } from '../../platform/haptics';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { TransitionView } from '../motion/transition-view';
import type { ChoiceProps } from '../overlays/option-sheet';
import { useFontScale } from '../theme/font-scale';
import { defineStyles } from '../theme/theme';
import { DURATIONS_MS, MIN_TARGET_SIZE, RADII, SPACING } from '../theme/tokens';

const COMPACT_SEGMENT_WIDTH = 54;
const MAX_COMPACT_FONT_SCALE = 1.4;
/** Above this scale the labels no longer fit equal widths, so the segments wrap and the thumb does not slide. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.1;
const THUMB_INSET = 3;

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  label: string;
  /** Sized for labels of a few letters, in place of filling its parent. */
  isCompact?: boolean;
  /** Styled for the lime header. */
  isOnHeader?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isCompact,
  isOnHeader,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isWrapping = useFontScale() > MAX_SINGLE_ROW_FONT_SCALE && !isCompact;
  const thumb = <View style={[styles.thumb, isOnHeader && styles.headerThumb]} />;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const thumbPosition = {
    width: `${100 / options.length}%`,
    transform: [{ translateX: `${100 * selectedIndex}%` }],
  } as const;
  const selectValue = (selectedValue: Value): void => {
    if (selectedValue === value) return;
    playHaptic('selection');
    onChange(selectedValue);
  };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        isOnHeader && styles.headerTrack,
        isWrapping && styles.wrappingTrack,
        isCompact && { width: COMPACT_SEGMENT_WIDTH * options.length },
      ]}
    >
      {selectedIndex >= 0 && !isWrapping && (
        <TransitionView durationMs={DURATIONS_MS.segment} style={[styles.thumbSlot, thumbPosition]}>
          {thumb}
        </TransitionView>
      )}
      {options.map((option, index) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={index === selectedIndex}
          feedback="tint"
          containerStyle={isWrapping ? styles.wrappingSlot : styles.segmentSlot}
          style={[styles.segment, isWrapping && styles.wrappingSegment, isOnHeader && styles.pill]}
          onPress={() => selectValue(option.value)}
        >
          {isWrapping && index === selectedIndex && thumb}
          <Text
            variant="footnote"
            weight="semibold"
            color={isOnHeader ? 'textOnBrand' : index === selectedIndex ? 'brandText' : 'textSecondary'}
            maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : undefined}
            style={styles.label}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.segment, backgroundColor: colors.surfaceMuted },
  headerTrack: { borderRadius: RADII.pill, backgroundColor: colors.headerControl },
  thumbSlot: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  thumb: {
    position: 'absolute',
    inset: THUMB_INSET,
    borderRadius: RADII.segment - 2,
    backgroundColor: colors.surfaceSelected,
  },
  headerThumb: { borderRadius: RADII.pill, backgroundColor: colors.headerThumb },
  segmentSlot: { flex: 1 },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.segment,
  },
  wrappingTrack: { flexWrap: 'wrap' },
  wrappingSlot: { flexGrow: 1, maxWidth: '100%' },
  wrappingSegment: { paddingHorizontal: SPACING.sm },
  pill: { borderRadius: RADII.pill },
  label: { textAlign: 'center' },
}));
