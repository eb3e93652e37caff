import { splitIntoSegments } from '@libreta/domain';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useColors } from '../../../ui';
import type { RouteLayerProps } from './route-layer.types';

export function RouteLine({ points, viewport, strokeWidth }: RouteLayerProps & { strokeWidth: number }): ReactNode {
  const subpaths = splitIntoSegments(points).map((segment) => {
    const positions = segment.map((point) => viewport.projectPoint(point));
    return `M${positions.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  });
  return (
    <Path
      testID="route-line"
      d={subpaths.join('')}
      fill="none"
      stroke={useColors().brandText}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
