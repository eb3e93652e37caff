import { getDueStatus } from '@libreta/domain';
import type { ReactNode } from 'react';
import { useCommonTranslate } from '../../i18n';
import { useToday } from '../../state';
import { ErrorNotice, getLinkProps, ListGroup, Section } from '../../ui';
import { useUpcomingItems } from './queries';
import { useTranslate } from './translations';
import { UpcomingRow } from './upcoming-row';

const MAX_ROW_COUNT = 4;

interface UpcomingSectionProps {
  /** Draws the section only while it has this urgency, which is `high` when a debt is overdue or due soon. */
  urgency?: 'high' | 'low';
}

/** The Dashboard's earliest due items, with one row per rule. A rule posts by itself, so an urgent debt goes first. */
export function UpcomingSection({ urgency }: UpcomingSectionProps): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const today = useToday();
  const { data = [], error, refetch } = useUpcomingItems(today);
  const urgentDebts = data.filter((item) => 'debt' in item && getDueStatus(item.date, today) !== 'later');
  if (urgency && urgency !== (urgentDebts.length > 0 ? 'high' : 'low')) return null;

  const nextItems = data.filter((item) => 'debt' in item || item.isNextPosting);
  const items = [...new Set([...urgentDebts, ...nextItems])].slice(0, MAX_ROW_COUNT);
  if (!error && items.length === 0) return null;
  return (
    <Section title={t('title')} action={{ label: tCommon('seeAll'), ...getLinkProps('/upcoming') }}>
      <ErrorNotice error={error} onRetry={refetch} />
      {!error && (
        <ListGroup testID="upcoming-section">
          {items.map((item) => (
            <UpcomingRow key={item.id} item={item} />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
