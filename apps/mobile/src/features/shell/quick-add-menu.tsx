import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n';
import { IconTile, ListGroup, ListRow, Sheet, useColors } from '../../ui';
import { ADD_ACTIONS } from './destinations';
import { useTranslate } from './translations';

/** Mounted only while open: iOS cannot present a form while the menu's modal is still animating out. */
export function QuickAddMenu({ onClose }: { onClose: () => void }): ReactNode {
  const language = useLanguage();
  const { brandText } = useColors();
  const openForm = (path: string): void => {
    onClose();
    router.push(path);
  };
  return (
    <Sheet isVisible title={useTranslate()('record')} onClose={onClose}>
      <ListGroup>
        {ADD_ACTIONS.map(({ path, icon, label }) => (
          <ListRow
            key={path}
            hasChevron
            title={label[language]}
            leading={<IconTile icon={`${icon}-outline`} color={brandText} />}
            onPress={() => openForm(path)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
