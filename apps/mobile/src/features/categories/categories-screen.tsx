import { CATEGORY_KINDS, type Category } from '@libreta/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, getLinkProps, IconButton, ListGroup, ListRow, QueryView, Screen, Section } from '../../ui';
import { CategoryTile } from './category-tile';
import { useCategories } from './queries';
import { useTranslate } from './translations';

function CategorySection({ title, categories }: { title: string; categories: Category[] }): ReactNode {
  if (categories.length === 0) return null;
  const sortedCategories = [...categories].sort((first, second) => first.name.localeCompare(second.name));
  return (
    <Section title={title}>
      <ListGroup>
        {sortedCategories.map((category) => (
          <ListRow
            key={category.id}
            hasChevron
            title={category.name}
            leading={<CategoryTile category={category} />}
            {...getLinkProps(`/categories/${category.id}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function CategoriesScreen(): ReactNode {
  const t = useTranslate();
  const addAction = { label: t('newCategory'), onPress: () => router.push('/categories/new') };
  return (
    <Screen title={t('title')} actions={<IconButton icon="add" {...addAction} />}>
      <QueryView query={useCategories()}>
        {(categories) =>
          categories.length === 0 ? (
            <EmptyState icon="pricetags-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
              <Button icon="add" {...addAction} />
            </EmptyState>
          ) : (
            CATEGORY_KINDS.map((kind) => (
              <CategorySection
                key={kind}
                title={t(kind)}
                categories={categories.filter((category) => category.kind === kind)}
              />
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}
