import { RECORD_COLORS, type GroupSummary } from '@libreta/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getLinkProps, IconTile, ListRow, useColors } from '../../ui';
import { getOwnNetKey, NetAmount } from './net-amount';
import { useTranslate } from './translations';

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
        {...(onPress ? { onPress } : getLinkProps(`/groups/${id}`))}
      />
    </View>
  );
}
