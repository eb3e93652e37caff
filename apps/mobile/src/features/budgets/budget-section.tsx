import type { ReactNode } from 'react';
import { ListGroup, Section, type Action } from '../../ui';
import { BudgetRow } from './budget-row';
import type { ListedBudget } from './read-budgets';

interface BudgetSectionProps {
  title: string;
  action?: Action;
  budgets: ListedBudget[];
}

export function BudgetSection({ budgets, ...sectionProps }: BudgetSectionProps): ReactNode {
  if (budgets.length === 0) return null;
  return (
    <Section {...sectionProps}>
      <ListGroup>
        {budgets.map((budget) => (
          <BudgetRow key={budget.id} budget={budget} />
        ))}
      </ListGroup>
    </Section>
  );
}
