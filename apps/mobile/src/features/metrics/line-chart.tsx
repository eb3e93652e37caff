import { useState, type ReactNode } from 'react';
import { Circle, G, Line, Polyline, Svg, Text as SvgText } from 'react-native-svg';
import { FONT_FAMILIES, SPACING, TEXT_VARIANTS, useColors, useFontScale } from '../../ui';
import { ChartFrame } from './chart-frame';
import { computeValueAxis, type Point } from './chart-geometry';

/** Larger labels would leave the line no room on a phone. The lengths below grow by the same factor. */
const MAX_LABEL_SCALE = 1.5;
const HEIGHT = 156;
const PLOT_TOP = 10;
const PLOT_BOTTOM = HEIGHT - 28;
/** An upper bound of the mean advance of a caption's characters. */
const CHARACTER_WIDTH = 7.2;
const MIN_LABEL_WIDTH = 30;

interface LineChartProps {
  /** A null `value` has a label and no point. Such items come last. */
  series: { label: string; value: number | null }[];
  description: string;
  formatTick: (value: number) => string;
  selectedIndex: number;
  onSelect: (index: number | null) => void;
}

export function LineChart({ series, description, formatTick, selectedIndex, onSelect }: LineChartProps): ReactNode {
  const colors = useColors();
  const scale = Math.min(useFontScale(), MAX_LABEL_SCALE);
  const height = HEIGHT * scale;
  const [width, setWidth] = useState(0);
  const values = series.flatMap(({ value }) => value ?? []);
  const { ticks, normalizeValue } = computeValueAxis(values);
  const plotLeft = Math.max(...ticks.map((tick) => formatTick(tick).length)) * CHARACTER_WIDTH * scale + SPACING.xs;
  const columnWidth = (width - plotLeft) / series.length;
  const labelInterval = Math.ceil((MIN_LABEL_WIDTH * scale) / columnWidth);
  const getX = (index: number): number => plotLeft + (index + 0.5) * columnWidth;
  const getY = (value: number): number => (PLOT_BOTTOM - normalizeValue(value) * (PLOT_BOTTOM - PLOT_TOP)) * scale;
  const selectPoint = (position: Point | null): void =>
    onSelect(position && Math.max(0, Math.min(values.length - 1, Math.floor((position.x - plotLeft) / columnWidth))));
  const labelProps = {
    fill: colors.textSecondary,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.caption.fontSize * scale,
  };

  return (
    <ChartFrame
      testID="line-chart"
      description={description}
      style={{ height }}
      onWidthChange={setWidth}
      onPointerChange={selectPoint}
    >
      {columnWidth > 0 && (
        <Svg width={width + SPACING.sm} height={height}>
          {ticks.map((tick) => (
            <G key={tick}>
              <Line
                x1={plotLeft}
                x2={width}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={tick === 0 ? colors.textTertiary : colors.border}
                strokeOpacity={tick === 0 ? 0.5 : 1}
              />
              <SvgText {...labelProps} x={0} y={getY(tick) + 4 * scale}>
                {formatTick(tick)}
              </SvgText>
            </G>
          ))}
          {series.map(
            ({ label }, index) =>
              index % labelInterval === 0 && (
                <SvgText key={index} {...labelProps} x={getX(index)} y={height - 4 * scale} textAnchor="middle">
                  {label}
                </SvgText>
              ),
          )}
          <Polyline
            points={values.map((value, index) => `${getX(index)},${getY(value)}`).join(' ')}
            fill="none"
            stroke={colors.brandText}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            cx={getX(selectedIndex)}
            cy={getY(values[selectedIndex] ?? 0)}
            r={6}
            fill={colors.brandText}
            stroke={colors.surface}
            strokeWidth={2}
          />
        </Svg>
      )}
    </ChartFrame>
  );
}
