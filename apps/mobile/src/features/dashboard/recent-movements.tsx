import type { ReactNode } from 'react';
import { useCommonTranslate } from '../../i18n';
import { getLinkProps, ListGroup, QueryView, Section } from '../../ui';
import { MovementRow, NoMovementsState, useRecentMovements } from '../movements';
import { useTranslate } from './translations';

export function RecentMovements(): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  return (
    <QueryView query={useRecentMovements()}>
      {(movements) =>
        movements.length === 0 ? (
          <NoMovementsState />
        ) : (
          <Section title={t('recentMovements')} action={{ label: tCommon('seeAll'), ...getLinkProps('/movements') }}>
            <ListGroup>
              {movements.map((movement) => (
                <MovementRow key={movement.id} hasDate movement={movement} />
              ))}
            </ListGroup>
          </Section>
        )
      }
    </QueryView>
  );
}
