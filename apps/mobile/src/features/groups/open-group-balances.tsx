import type { ReactNode } from 'react';
import { useCommonTranslate } from '../../i18n';
import { getLinkProps, ListGroup, Section } from '../../ui';
import { GroupRow } from './group-row';
import { useGroups } from './server-data/queries';
import { useTranslate } from './translations';

const MAX_ROW_COUNT = 4;

/** The Dashboard's section of the groups in which the user owes or is owed. */
export function OpenGroupBalances(): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const openGroups = useGroups().data?.filter(({ netMinor }) => netMinor !== 0) ?? [];
  if (openGroups.length === 0) return null;
  return (
    <Section title={t('title')} action={{ label: tCommon('seeAll'), ...getLinkProps('/groups') }}>
      <ListGroup>
        {openGroups.slice(0, MAX_ROW_COUNT).map((group) => (
          <GroupRow key={group.id} group={group} />
        ))}
      </ListGroup>
    </Section>
  );
}
