import { normalizeSearchText, type Category, type CategoryKind } from '@libreta/domain';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../state';
import { Button, ErrorNotice, OptionSheet, SearchField, type FieldProps, type SheetProps } from '../../ui';
import { toCategoryOption, useNoCategoryOption } from './category-options';
import { hasName, saveCategory, suggestCategoryColor } from './mutations';
import { useTranslate } from './translations';

interface CategorySheetProps extends FieldProps<string | null>, Pick<SheetProps, 'isVisible' | 'onClose'> {
  kind: CategoryKind;
  categories: Category[];
}

/** Lists every category of `kind`; typing a name that none has offers to create it. Enter picks the best match. */
export function CategorySheet({
  kind,
  categories,
  value,
  onChange,
  isVisible,
  onClose,
}: CategorySheetProps): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const [searchText, setSearchText] = useState('');
  const [newId, setNewId] = useState(() => randomUUID());
  const [error, setError] = useState<unknown>(null);
  const name = searchText.trim();
  const matches = categories.filter((category) =>
    normalizeSearchText(category.name).includes(normalizeSearchText(name)),
  );
  const noCategoryOption = useNoCategoryOption(null);
  const exactMatch = matches.find((category) => hasName(category, name));

  const closeSheet = (): void => {
    setSearchText('');
    setError(null);
    onClose();
  };
  const createCategory = async (): Promise<void> => {
    await saveCategory(account, { id: newId, name, kind, color: suggestCategoryColor(categories.length) });
    onChange(newId);
    setNewId(randomUUID());
    closeSheet();
  };
  const submitSearch = (): void => {
    if (name === '') return;
    const category = exactMatch ?? matches[0];
    if (!category) return void createCategory().catch(setError);
    onChange(category.id);
    closeSheet();
  };

  return (
    <OptionSheet
      title={t('category')}
      isVisible={isVisible}
      onClose={closeSheet}
      options={[...matches.map(toCategoryOption), noCategoryOption]}
      value={value}
      onChange={onChange}
    >
      <SearchField
        label={t('findOrCreate')}
        autoCapitalize="sentences"
        value={searchText}
        enterKeyHint="done"
        onChange={setSearchText}
        onSubmitEditing={submitSearch}
      />
      <ErrorNotice error={error} />
      {name !== '' && !exactMatch && (
        <Button
          label={t('create', { name })}
          icon="add"
          variant="secondary"
          onPress={() => void createCategory().catch(setError)}
        />
      )}
    </OptionSheet>
  );
}
