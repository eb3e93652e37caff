import type { ReactNode } from 'react';
import { IconTile, ListRow } from '../../ui';
import { useTranslate } from './translations';

export interface FileRowProps {
  fileName: string;
  onChangeFile: () => void;
}

export function FileRow({ fileName, onChangeFile }: FileRowProps): ReactNode {
  const t = useTranslate();
  return (
    <ListRow
      title={fileName}
      leading={<IconTile icon="document-text-outline" />}
      subtitle={t('changeFile')}
      subtitleColor="brandText"
      onPress={onChangeFile}
    />
  );
}
