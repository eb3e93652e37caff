import {
  amountDraftField,
  computeNetChanges,
  InvalidValueError,
  parseAmountOrZero,
  sharedExpenseSchema,
  toAmountDraft,
  type GroupDetail,
  type GroupEntry,
  type NamedMember,
  type SharedExpenseInput,
} from '@libreta/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { formatLabelWithAmount, formatMoney, useCommonTranslate } from '../../../i18n';
import { useAccount, useRecordId, useToday, type Account } from '../../../state';
import {
  AmountInput,
  askChoice,
  confirmDestructiveAction,
  DateRow,
  FormLoader,
  ListGroup,
  SelectRow,
  TextRow,
  useForm,
} from '../../../ui';
import { GroupFormLoader } from '../load-states';
import { getMemberName, toMemberOption } from '../members';
import { saveSharedExpense, sendGroupWrite } from '../server-data/mutations';
import { useSharedExpense } from '../server-data/queries';
import { translate, useTranslate } from '../translations';
import { GroupFormScreen } from './group-form-screen';
import { createSplitDraft, findDraftErrorCode, toSplit } from './split-draft';
import { SplitEditor } from './split-editor';

const expenseFormSchema = sharedExpenseSchema
  .pick(['description', 'payerMemberId', 'date'])
  .shape({ amount: amountDraftField });

/** Returns, in join order, the current members and the former ones that `expense` names. */
function listSelectableMembers({ members, formerMembers }: GroupDetail, expense?: GroupEntry): NamedMember[] {
  const netChanges = computeNetChanges(expense ? [expense] : []);
  return [...members, ...formerMembers.filter(({ id }) => netChanges.has(id))].sort(
    (first, second) => first.joinIndex - second.joinIndex,
  );
}

/** When another member saved first, asks which version stays. Resolves to false if the user returns to the draft. */
async function saveOrResolveConflict(
  account: Account,
  group: GroupDetail,
  expense: SharedExpenseInput,
  version?: number,
): Promise<boolean> {
  const conflictingExpense = await saveSharedExpense(account, group.id, expense, version);
  if (!conflictingExpense) return true;
  const choice = await askChoice({
    title: translate('conflictTitle'),
    message: translate('conflictMessage', {
      description: conflictingExpense.description,
      amount: formatMoney(conflictingExpense.amountMinor, group.currency),
      name: getMemberName(group, conflictingExpense.payerMemberId),
    }),
    choices: [
      { value: 'stored', label: translate('keepTheirs') },
      { value: 'draft', label: translate('saveMine'), isDestructive: true },
    ],
  });
  return choice === 'draft'
    ? saveOrResolveConflict(account, group, expense, conflictingExpense.version)
    : choice !== null;
}

function ExpenseForm({ group, expense }: { group: GroupDetail; expense?: GroupEntry }): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const account = useAccount();
  const today = useToday();
  const id = useRecordId(expense?.id);
  const members = listSelectableMembers(group, expense);
  const form = useForm({
    schema: expenseFormSchema,
    initialValues: {
      amount: expense ? toAmountDraft(expense.amountMinor) : '',
      description: expense?.description ?? '',
      payerMemberId: expense?.payerMemberId ?? group.membership.memberId,
      date: expense?.date ?? today,
      splitDraft: createSplitDraft(expense),
    },
    async onSubmit({ amount, splitDraft, ...values }) {
      const split = toSplit(splitDraft, parseAmountOrZero(amount), members);
      const code = findDraftErrorCode(splitDraft, split);
      if (code) throw new InvalidValueError({ path: 'participants', code });
      const input = { ...values, ...split, id, participants: [...split.participants] };
      return saveOrResolveConflict(account, group, input, expense?.version);
    },
  });
  const confirmAndDelete = async (): Promise<unknown> =>
    (await confirmDestructiveAction({ title: t('deleteExpenseTitle'), message: t('balancesChangeMessage') })) &&
    sendGroupWrite(account, 'DELETE', `/groups/${group.id}/expenses/${id}?version=${expense?.version}`);

  const amountMinor = parseAmountOrZero(form.values.amount);
  return (
    <GroupFormScreen
      form={form}
      title={t(expense ? 'editExpense' : 'newExpense')}
      submitLabel={formatLabelWithAmount(t('saveExpense'), amountMinor, group.currency)}
      onDelete={expense && confirmAndDelete}
    >
      <AmountInput autoFocus={!expense} currency={group.currency} {...form.getFieldProps('amount')} />
      <ListGroup>
        <TextRow icon="create-outline" label={t('description')} {...form.getFieldProps('description')} />
        <SelectRow
          icon="person-outline"
          label={t('paidBy')}
          options={members.map((member) => toMemberOption(group, member))}
          {...form.getFieldProps('payerMemberId')}
        />
        <DateRow label={tCommon('date')} today={today} {...form.getFieldProps('date')} />
      </ListGroup>
      <SplitEditor
        group={group}
        members={members}
        split={toSplit(form.values.splitDraft, amountMinor, members)}
        {...form.getFieldProps('splitDraft')}
      />
    </GroupFormScreen>
  );
}

function StoredExpenseForm({ group }: { group: GroupDetail }): ReactNode {
  const query = useSharedExpense(group.id, useLocalSearchParams<{ expenseId: string }>().expenseId);
  return (
    <FormLoader title={useTranslate()('editExpense')} query={{ ...query, isFetching: false }}>
      {(expense) => <ExpenseForm group={group} expense={expense} />}
    </FormLoader>
  );
}

export function NewSharedExpenseScreen(): ReactNode {
  return (
    <GroupFormLoader title={useTranslate()('newExpense')}>{(group) => <ExpenseForm group={group} />}</GroupFormLoader>
  );
}

export function EditSharedExpenseScreen(): ReactNode {
  return (
    <GroupFormLoader title={useTranslate()('editExpense')}>
      {(group) => <StoredExpenseForm group={group} />}
    </GroupFormLoader>
  );
}
