import type { ReactNode } from 'react';
import {
  defineStyles,
  formatShortcut,
  getLinkProps,
  Icon,
  MIN_TARGET_SIZE,
  RADII,
  SPACING,
  Text,
  Touchable,
  useIsWideLayout,
} from '../../ui';
import { SHORTCUT_KEY } from './keyboard.types';
import { useTranslate } from './translations';

/** Looks like a search field, and opens the search screen. */
export function SearchLink(): ReactNode {
  const styles = useStyles();
  const label = useTranslate()('searchEverything');
  return (
    <Touchable {...getLinkProps('/search')} feedback="tint" style={styles.field}>
      <Icon name="search-outline" size={18} color="textSecondary" />
      <Text variant="secondary" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      {useIsWideLayout() && (
        <Text aria-hidden variant="footnote" color="textTertiary">
          {formatShortcut(SHORTCUT_KEY)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
}));
