import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useColors } from '../../ui';
import { ChartFrame } from './chart-frame';
import { buildArcPath, computeDonutSlices, findSliceAt, type Point } from './chart-geometry';

const SIZE = 156;
const STROKE_WIDTH = 22;
const SELECTED_STROKE_WIDTH = 28;
const GAP_WIDTH = 2;
const RADIUS = (SIZE - SELECTED_STROKE_WIDTH) / 2;
const GAP_TURN = GAP_WIDTH / (2 * Math.PI * RADIUS);

interface DonutChartProps extends PropsWithChildren {
  series: { value: number; color: string }[];
  description: string;
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

/** `children` are drawn in the center. */
export function DonutChart({ series, description, selectedIndex, onSelect, children }: DonutChartProps): ReactNode {
  const colors = useColors();
  const slices = computeDonutSlices(
    series.map(({ value }) => value),
    2 * GAP_TURN,
  );
  const insetTurn = slices.length > 1 ? GAP_TURN / 2 : 0;
  const selectSlice = (position: Point | null): void => {
    const offset = position && { x: position.x - SIZE / 2, y: position.y - SIZE / 2 };
    onSelect((offset && findSliceAt(slices, offset, RADIUS - STROKE_WIDTH))?.index ?? null);
  };
  return (
    <ChartFrame testID="donut-chart" description={description} style={styles.frame} onPointerChange={selectSlice}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`} fill="none">
        {slices.length === 0 && (
          <Path d={buildArcPath(RADIUS, 0, 1)} stroke={colors.surfaceMuted} strokeWidth={STROKE_WIDTH} />
        )}
        {slices.map(({ index, startTurn, endTurn }) => (
          <Path
            key={index}
            d={buildArcPath(RADIUS, startTurn + insetTurn, endTurn - insetTurn)}
            stroke={series[index]?.color}
            strokeWidth={index === selectedIndex ? SELECTED_STROKE_WIDTH : STROKE_WIDTH}
          />
        ))}
      </Svg>
      <View style={styles.center}>{children}</View>
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE },
  center: { position: 'absolute', inset: SELECTED_STROKE_WIDTH + 2, alignItems: 'center', justifyContent: 'center' },
});
