import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n';
import {
  defineStyles,
  IconTile,
  INITIAL_FOCUS_PROPS,
  ListGroup,
  ListRow,
  RADII,
  Row,
  Sheet,
  SPACING,
  Text,
  Touchable,
  useFontScale,
} from '../../ui';
import { MOVEMENT_ADD_ACTIONS, OTHER_ADD_ACTIONS } from './destinations';
import { useTranslate } from './translations';

/** Mounted only while open: iOS cannot present a form while the menu's modal is still animating out. */
export function QuickAddMenu({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const slotStyle = useFontScale() > 1 ? styles.halfRowSlot : styles.slot;
  const openForm = (path: string): void => {
    onClose();
    router.navigate(path);
  };
  return (
    <Sheet isVisible title={useTranslate()('record')} onClose={onClose}>
      <Row isWrapping gap="sm">
        {MOVEMENT_ADD_ACTIONS.map(({ path, icon, color, label }) => (
          <Touchable
            key={path}
            {...INITIAL_FOCUS_PROPS}
            containerStyle={slotStyle}
            style={styles.tile}
            onPress={() => openForm(path)}
          >
            <IconTile icon={`${icon}-outline`} color={color} />
            <Text variant="footnote" weight="semibold">
              {label[language]}
            </Text>
          </Touchable>
        ))}
      </Row>
      <ListGroup>
        {OTHER_ADD_ACTIONS.map(({ path, icon, color, label }) => (
          <ListRow
            key={path}
            hasChevron
            title={label[language]}
            leading={<IconTile icon={`${icon}-outline`} color={color} />}
            onPress={() => openForm(path)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

const useStyles = defineStyles((colors) => ({
  slot: { flex: 1 },
  halfRowSlot: { flexGrow: 1, flexBasis: '40%' },
  tile: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.list,
    backgroundColor: colors.surface,
  },
}));
