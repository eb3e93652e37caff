import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../basics/icon';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { useColors } from '../theme/theme';
import { SWIPE_ACTION_WIDTH } from './swipe-row-release';
import type { SwipeAction } from './swipe-row.types';

interface SwipeRowActionsProps {
  actions: readonly SwipeAction[];
  onClose: () => void;
}

/** The buttons behind a swiped row. Keyboards and screen readers reach the same actions through the row. */
export function SwipeRowActions({ actions, onClose }: SwipeRowActionsProps): ReactNode {
  const colors = useColors();
  const getFillColor = (action?: SwipeAction): string => (action?.isDestructive ? colors.danger : colors.savings);
  const pressAction = (action: SwipeAction): void => {
    onClose();
    action.onPress();
  };
  return (
    <View aria-hidden style={[styles.container, { backgroundColor: getFillColor(actions.at(-1)) }]}>
      {actions.map((action) => (
        <Touchable
          key={action.label}
          tabIndex={-1}
          feedback="tint"
          style={[styles.action, { backgroundColor: getFillColor(action) }]}
          onPress={() => pressAction(action)}
        >
          <Icon name={action.icon} color="surface" />
          <Text variant="caption" weight="semibold" color="surface" numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {action.shortLabel ?? action.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, flexDirection: 'row', justifyContent: 'flex-end' },
  action: { flex: 1, width: SWIPE_ACTION_WIDTH, gap: 2, alignItems: 'center', justifyContent: 'center' },
});
