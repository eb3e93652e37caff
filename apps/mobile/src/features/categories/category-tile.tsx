import type { Category } from '@libreta/domain';
import type { ReactNode } from 'react';
import { IconTile, isIconName, type IconName } from '../../ui';

interface CategoryTileProps {
  category: Pick<Category, 'icon' | 'color'> | null | undefined;
  fallbackIcon?: IconName;
}

export function CategoryTile({ category, fallbackIcon = 'pricetag-outline' }: CategoryTileProps): ReactNode {
  const iconName = `${category?.icon}-outline`;
  return <IconTile icon={isIconName(iconName) ? iconName : fallbackIcon} color={category?.color} />;
}
