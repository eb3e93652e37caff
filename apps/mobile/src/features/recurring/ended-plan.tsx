import { computeInstallmentProgress, getLatestTemplate, type RecurringRule } from '@libreta/domain';
import type { ReactNode } from 'react';
import { useCommonTranslate } from '../../i18n';
import { useAccount, useToday } from '../../state';
import { Button, Column, ErrorNotice, LargeAmount, ModalScreen, Notice, Text, type FormStatus } from '../../ui';
import { confirmAndDeleteRule } from './rule-dialogs';
import { useTranslate } from './translations';

/** A plan with no installment left has nothing to edit. It shows what was posted. */
export function EndedPlan({ plan, form }: { plan: RecurringRule; form: FormStatus }): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const account = useAccount();
  const { note, currency } = getLatestTemplate(plan);
  const { postedCount, postedAmounts } = computeInstallmentProgress(plan, useToday());
  const amounts = postedAmounts.length > 0 ? postedAmounts : [{ amountMinor: 0, currency }];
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
        {amounts.map((amount) => (
          <LargeAmount key={amount.currency} {...amount} />
        ))}
      </Column>
      <Notice message={t('endedPlanMessage', { postedCount, installmentCount: plan.installmentCount ?? 0 })} />
    </ModalScreen>
  );
}
