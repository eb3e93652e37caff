import { sampleRoute, type WalkPoint } from '@libreta/domain';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Column, defineStyles, Icon, RADII, SPACING, Text } from '../../../ui';
import { RouteLayer } from './route-layer';
import { fitViewport } from './viewport';

const MAX_DRAWN_POINT_COUNT = 4_000;
/** Keeps the route clear of the legend, and a native marker inside the view. */
const ROUTE_PADDING = 48;

interface RouteMapProps {
  points: WalkPoint[];
  height: number;
  /** Shown while `points` is empty. */
  emptyText: string;
  isLive?: boolean;
}

/** Keeps the whole route in view. It is memoized because the live screen renders every second. */
export const RouteMap = memo(function RouteMap({ points, height, emptyText, isLive }: RouteMapProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const route = useMemo(() => {
    if (points.length === 0 || width === 0) return null;
    const drawnPoints = sampleRoute(points, MAX_DRAWN_POINT_COUNT);
    return { points: drawnPoints, viewport: fitViewport(drawnPoints, { width, height }, ROUTE_PADDING) };
  }, [points, width, height]);

  return (
    <View
      testID="route-map"
      style={[styles.frame, { minHeight: height }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {route && <RouteLayer {...route} isLive={isLive} />}
      {points.length === 0 && (
        <Column gap="sm" style={styles.emptyContent}>
          <Icon name="navigate-outline" size={28} color="textTertiary" />
          <Text variant="secondary" color="textSecondary" style={styles.emptyText}>
            {emptyText}
          </Text>
        </Column>
      )}
    </View>
  );
});

const useStyles = defineStyles((colors) => ({
  frame: { borderRadius: RADII.card, backgroundColor: colors.surface, overflow: 'hidden' },
  emptyContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
  emptyText: { textAlign: 'center' },
}));
