import { RECORD_COLORS, type Currency, type GroupSummary } from '@libreta/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AmountText, IconTile, ListRow, useColors } from '../../ui';
import { useTranslate } from './translations';

export function getOwnNetKey(netMinor: number): 'youAreOwed' | 'youOwe' | 'settledUp' {
  return netMinor > 0 ? 'youAreOwed' : netMinor < 0 ? 'youOwe' : 'settledUp';
}

export function NetAmount({ netMinor, currency }: { netMinor: number; currency: Currency }): ReactNode {
  return (
    <AmountText hasPlusSign amountMinor={netMinor} currency={currency} color={netMinor > 0 ? 'success' : undefined} />
  );
}

interface GroupRowProps {
  group: GroupSummary;
  isSelected?: boolean;
  /** By default it opens the group. */
  onPress?: () => void;
}

export function GroupRow({ group, isSelected, onPress }: GroupRowProps): ReactNode {
  const { id, name, netMinor, currency } = group;
  const { brandTint } = useColors();
  return (
    <View style={isSelected && { backgroundColor: brandTint }}>
      <ListRow
        testID="group-row"
        aria-current={isSelected ? 'page' : undefined}
        title={name}
        subtitle={useTranslate()(getOwnNetKey(netMinor))}
        leading={<IconTile icon="people-outline" color={RECORD_COLORS.teal.light} />}
        value={netMinor !== 0 && <NetAmount netMinor={netMinor} currency={currency} />}
        onPress={onPress ?? (() => router.navigate(`/groups/${id}`))}
      />
    </View>
  );
}
