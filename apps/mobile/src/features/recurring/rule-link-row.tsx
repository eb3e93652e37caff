import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Icon, ListRow } from '../../ui';
import { useStoredRule } from './queries';
import { useTranslate } from './translations';
import { usePostingLabelFormatter } from './use-posting-label-formatter';

/** In the form of a posted movement: names its origin, and opens the rule while that exists. */
export function RuleLinkRow({
  ruleId,
  installmentLabel,
}: {
  ruleId: string;
  installmentLabel: string | null;
}): ReactNode {
  const t = useTranslate();
  const formatPostingLabel = usePostingLabelFormatter();
  const rule = useStoredRule(ruleId).data;
  return (
    <ListRow
      title={formatPostingLabel(installmentLabel)}
      leading={<Icon name={installmentLabel ? 'card-outline' : 'repeat-outline'} />}
      {...(rule && {
        hasChevron: true,
        value: t(rule.frequency),
        onPress: () => router.replace(`/recurring/${ruleId}`),
      })}
    />
  );
}
