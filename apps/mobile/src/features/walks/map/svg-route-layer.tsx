import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatNumber } from '../../../i18n';
import { defineStyles, RADII, Row, SPACING, Text, useColors } from '../../../ui';
import { useTranslate } from '../translations';
import type { RouteLayerProps } from './route-layer.types';
import { RouteLine } from './route-line';
import { chooseScaleBar, type Size } from './viewport';

const MAX_SCALE_BAR_WIDTH = 96;
const MARKER_SIZE = 14;
const LEGEND_INSET = SPACING.lg;
/** Larger text would cover the route. */
const LEGEND_TEXT_PROPS = { variant: 'caption', color: 'textSecondary', maxFontSizeMultiplier: 1.2 } as const;

/** Returns grid lines `cellSize` apart, aligned with the scale bar. */
function buildGridPath({ width, height }: Size, cellSize: number): string {
  const listOffsets = (length: number): number[] =>
    Array.from({ length: Math.ceil(length / cellSize) }, (_, index) => LEGEND_INSET + index * cellSize);
  return [
    ...listOffsets(width).map((offset) => `M${offset} 0V${height}`),
    ...listOffsets(height).map((offset) => `M0 ${height - offset}H${width}`),
  ].join('');
}

/** The route over a grid whose cells are as long as the scale bar. It needs no tile service. */
export function SvgRouteLayer({ points, viewport, isLive }: RouteLayerProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const { distanceM, width: barWidth } = chooseScaleBar(viewport, MAX_SCALE_BAR_WIDTH);
  const markers = [
    { label: t('startMarker'), point: points[0], style: styles.marker },
    { label: t(isLive ? 'positionMarker' : 'endMarker'), point: points.at(-1), style: [styles.marker, styles.end] },
  ];
  return (
    <View accessible role="img" aria-label={t('routeMap')}>
      <Svg width={viewport.width} height={viewport.height}>
        <Path d={buildGridPath(viewport, barWidth)} stroke={useColors().surfaceMuted} />
        <RouteLine points={points} viewport={viewport} strokeWidth={4} />
      </Svg>
      {markers.map(({ label, point = viewport.center, style }) => {
        const { x, y } = viewport.projectPoint(point);
        return <View key={label} style={[style, styles.positioned, { left: x, top: y }]} />;
      })}
      <Row isSpread style={styles.legend}>
        <View>
          <Text {...LEGEND_TEXT_PROPS} testID="scale-bar">
            {distanceM < 1_000 ? `${formatNumber(distanceM)} m` : `${formatNumber(distanceM / 1_000)} km`}
          </Text>
          <View style={[styles.scaleBar, { width: barWidth }]} />
        </View>
        <Row gap="md">
          {markers.map(({ label, style }) => (
            <Row key={label} gap="xs">
              <View style={style} />
              <Text {...LEGEND_TEXT_PROPS}>{label}</Text>
            </Row>
          ))}
        </Row>
      </Row>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.textPrimary,
    backgroundColor: colors.surface,
  },
  end: { backgroundColor: colors.textPrimary },
  positioned: { position: 'absolute', margin: -MARKER_SIZE / 2 },
  legend: { position: 'absolute', left: LEGEND_INSET, right: LEGEND_INSET, bottom: LEGEND_INSET },
  scaleBar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textSecondary },
}));
