import type { WalkPoint } from '@libreta/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { defineStyles, Icon, RADII } from '../../../ui';
import { RouteLine } from './route-line';
import { fitViewport } from './viewport';

const THUMBNAIL_SIZE = { width: 52, height: 52 };
const THUMBNAIL_PADDING = 8;

export function RouteThumbnail({ points }: { points: WalkPoint[] }): ReactNode {
  return (
    <View aria-hidden style={useStyles().tile}>
      {points.length === 0 ? (
        <Icon name="walk-outline" color="brandText" />
      ) : (
        <Svg {...THUMBNAIL_SIZE}>
          <RouteLine
            points={points}
            viewport={fitViewport(points, THUMBNAIL_SIZE, THUMBNAIL_PADDING)}
            strokeWidth={2}
          />
        </Svg>
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  tile: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.brandTint,
  },
}));
