import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommonTranslate } from '../../i18n';
import { useToday } from '../../state';
import { ErrorNotice, ListGroup, Section } from '../../ui';
import { useUpcomingItems } from './queries';
import { useTranslate } from './translations';
import { UpcomingRow } from './upcoming-row';

const MAX_ROW_COUNT = 4;

/** The Dashboard's earliest due items, with one row per rule. */
export function UpcomingSection(): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { data = [], error, refetch } = useUpcomingItems(useToday());
  const items = data.filter((item) => 'debt' in item || item.isNextPosting).slice(0, MAX_ROW_COUNT);
  if (items.length === 0) return <ErrorNotice error={error} onRetry={refetch} />;
  return (
    <Section title={t('title')} action={{ label: tCommon('seeAll'), onPress: () => router.push('/upcoming') }}>
      <ListGroup testID="upcoming-section">
        {items.map((item) => (
          <UpcomingRow key={item.id} item={item} />
        ))}
      </ListGroup>
    </Section>
  );
}
