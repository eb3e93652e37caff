import { computeInstallmentProgress, getLatestTemplate, type RecurringRule } from '@libreta/domain';
import type { ReactNode } from 'react';
import { useCommonTranslate } from '../../i18n';
import { useAccount, useToday } from '../../state';
import { Button, Column, ErrorNotice, LargeAmount, ModalScreen, Notice, Text, type FormStatus } from '../../ui';
import { confirmAndDeleteRule } from './rule-dialogs';
import { useTranslate } from './translations';

/** A plan with no installment left has nothing to edit. */
export function EndedPlan({ plan, form }: { plan: RecurringRule; form: FormStatus }): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const account = useAccount();
  const { note, amountMinor, currency } = getLatestTemplate(plan);
  const { postedCount } = computeInstallmentProgress(plan, useToday());
  const footer = (
    <>
      <ErrorNotice error={form.error} />
      <Button
        variant="destructive"
        label={tCommon('delete')}
        onPress={() => form.completeWith(() => confirmAndDeleteRule(account, plan))}
      />
    </>
  );
  return (
    <ModalScreen title={t('editPlan')} footer={footer}>
      <Column>
        <Text color="textSecondary">{note}</Text>
        <LargeAmount amountMinor={amountMinor} currency={currency} />
      </Column>
      <Notice message={t('endedPlanMessage', { postedCount, installmentCount: plan.installmentCount ?? 0 })} />
    </ModalScreen>
  );
}
