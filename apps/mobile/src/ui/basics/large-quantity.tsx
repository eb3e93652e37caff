import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { useFittedFontSize } from './text-fitting';

/** The one large number of a screen, when it is not money. It shrinks to fit and never truncates. */
export function LargeQuantity({ value, unit, testID }: { value: string; unit: string; testID?: string }): ReactNode {
  const { fontSize, onLayout } = useFittedFontSize(`${value} ${unit}`);
  return (
    <View onLayout={onLayout}>
      <Text variant="amount" isTabular allowFontScaling={false} style={{ fontSize }} testID={testID}>
        {value}
        <Text variant="title" color="textSecondary" allowFontScaling={false}>{`\u00A0${unit}`}</Text>
      </Text>
    </View>
  );
}
