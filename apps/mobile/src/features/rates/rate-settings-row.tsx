import type { ReactNode } from 'react';
import { getLinkProps, Icon, ListRow } from '../../ui';
import { useRates } from './queries';
import { useTranslate } from './translations';
import { useRateDescription } from './use-rate-description';

export function RateSettingsRow(): ReactNode {
  const t = useTranslate();
  const rates = useRates().data;
  return (
    <ListRow
      hasChevron
      title={t('title')}
      subtitle={useRateDescription(rates?.appliedRate) ?? (rates && t('notSet'))}
      leading={<Icon name="swap-horizontal-outline" />}
      {...getLinkProps('/settings/rate')}
    />
  );
}
