import { CATEGORY_KINDS, categoryDefinition, categorySchema, type Category } from '@libreta/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommonTranslate } from '../../i18n';
import { defineRecordQuery, useAccount, useRecordId } from '../../state';
import {
  ColorPicker,
  confirmDestructiveAction,
  FormLoader,
  FormScreen,
  SegmentedControl,
  TextField,
  useForm,
} from '../../ui';
import { IconPicker } from './icon-picker';
import { deleteCategory, saveCategory, suggestCategoryColor } from './mutations';
import { useCategories } from './queries';
import { useTranslate } from './translations';

const categoryFormSchema = categorySchema.pick(['name', 'kind', 'color', 'icon']);
const useStoredCategory = defineRecordQuery('categories');

function CategoryForm({ category }: { category?: Category }): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const account = useAccount();
  const id = useRecordId(category?.id);
  const categoryCount = useCategories().data?.length ?? 0;
  const form = useForm({
    schema: categoryFormSchema,
    initialValues: {
      name: category?.name ?? '',
      kind: category?.kind ?? 'expense',
      color: category?.color ?? suggestCategoryColor(categoryCount),
      icon: category?.icon ?? categoryDefinition.defaults.icon,
    },
    onSubmit: (values) => saveCategory(account, { id, ...values }),
  });
  const confirmAndDelete = async (): Promise<unknown> =>
    (await confirmDestructiveAction({
      title: t('deleteTitle', { name: category?.name ?? '' }),
      message: t('deleteMessage'),
    })) && deleteCategory(account, id);

  return (
    <FormScreen
      form={form}
      title={t(category ? 'editCategory' : 'newCategory')}
      onDelete={category && confirmAndDelete}
    >
      <TextField label={tCommon('name')} autoFocus={!category} {...form.getFieldProps('name')} />
      <SegmentedControl
        label={t('kind')}
        options={CATEGORY_KINDS.map((kind) => ({ value: kind, label: t(kind) }))}
        {...form.getFieldProps('kind')}
      />
      <ColorPicker {...form.getFieldProps('color')} />
      <IconPicker color={form.values.color} {...form.getFieldProps('icon')} />
    </FormScreen>
  );
}

export function NewCategoryScreen(): ReactNode {
  return <CategoryForm />;
}

export function EditCategoryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <FormLoader title={useTranslate()('editCategory')} query={useStoredCategory(id)}>
      {(category) => <CategoryForm category={category} />}
    </FormLoader>
  );
}
