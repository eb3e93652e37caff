import { useState, type ReactNode } from 'react';
import { Column, ListGroup, Section, TextButton } from '../../ui';
import { useTranslate } from './translations';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 50;

interface ExpandableSectionProps<Item> {
  title: string;
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
}

export function ExpandableSection<Item>({ title, items, renderRow }: ExpandableSectionProps<Item>): ReactNode {
  const t = useTranslate();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <Column gap="xs">
        <ListGroup>{items.slice(0, visibleCount).map(renderRow)}</ListGroup>
        {items.length > visibleCount && (
          <TextButton
            label={t('showMore')}
            aria-label={`${t('showMore')}: ${title}`}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Column>
    </Section>
  );
}
