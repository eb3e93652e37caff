import { CURRENCIES } from '@libreta/domain';
import type { ReactNode } from 'react';
import { ListGroup, Section, SelectRow, SwitchRow } from '../../../ui';
import { isSignAmbiguous, POSITIVE_TYPES, type ImportOptionsProps } from './import-questions';
import type { ImportPlan } from './plan-import';
import { useTranslate } from './translations';

export function FormatSettings({ plan, options, onChange }: ImportOptionsProps & { plan: ImportPlan }): ReactNode {
  const t = useTranslate();
  return (
    <Section title={t('options')}>
      <ListGroup>
        <SelectRow
          label={t('defaultCurrency')}
          options={CURRENCIES.map((value) => ({ value, label: value }))}
          value={options.currency}
          onChange={(currency) => onChange({ currency })}
        />
        {plan.isTypedBySign && !isSignAmbiguous(plan) && (
          <SelectRow
            label={t('positiveAmounts')}
            options={POSITIVE_TYPES.map((value) => ({ value, label: t(value) }))}
            value={options.positiveType ?? 'income'}
            onChange={(positiveType) => onChange({ positiveType })}
          />
        )}
        {plan.duplicateCount > 0 && (
          <SwitchRow
            label={t('includeDuplicates')}
            subtitle={t('includeDuplicatesHint')}
            value={options.includesDuplicates ?? false}
            onChange={(includesDuplicates) => onChange({ includesDuplicates })}
          />
        )}
      </ListGroup>
    </Section>
  );
}
