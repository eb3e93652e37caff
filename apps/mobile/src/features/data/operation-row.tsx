import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { IconTile, ListRow, useRecordColor, type IconName, type ListRowProps } from '../../ui';

interface OperationRowProps extends ListRowProps {
  icon: IconName;
  color: string;
  isBusy: boolean;
}

/** A row that starts an operation, and shows a spinner in place of its icon while that runs. */
export function OperationRow({ icon, color, isBusy, ...props }: OperationRowProps): ReactNode {
  const colorValue = useRecordColor(color);
  const tile = (
    <IconTile icon={isBusy ? undefined : icon} color={color}>
      <ActivityIndicator color={colorValue} />
    </IconTile>
  );
  return <ListRow {...props} aria-busy={isBusy} leading={tile} />;
}
