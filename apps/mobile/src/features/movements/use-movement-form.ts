import {
  amountDraftField,
  computePostingChange,
  movementSchema,
  parseAmountOrZero,
  toAmountDraft,
  type MovementTemplate,
  type RuleTerms,
} from '@libreta/domain';
import { useAccount, usePreferences, useRecordId, useToday } from '../../state';
import { writeRecords } from '../../sync';
import { confirmDestructiveAction, useForm, type Form } from '../../ui';
import { debtFormSchema, INITIAL_DEBT_VALUES, submitNewDebt, type DebtValues } from '../debts';
import {
  askPostingScope,
  createRule,
  deleteFuturePostings,
  INITIAL_REPEAT_VALUES,
  REPEAT_FORM_SCHEMAS,
  showFutureRuleToast,
  toRuleTerms,
  updateFuturePostings,
  type RepeatValues,
} from '../recurring';
import type { EditableMovement } from './movement-path';
import { deleteMovement, saveMovement } from './mutations';
import { useTranslate } from './translations';

interface MovementValues extends DebtValues, RepeatValues, Pick<MovementTemplate, 'type' | 'categoryId'> {}

export interface MovementFormOptions {
  movement?: EditableMovement;
  initialType?: MovementValues['type'];
  initialRepeat?: MovementValues['repeat'];
}

interface MovementFormState {
  form: Form<MovementValues>;
  /** True when saving creates a `Debt`. A stored movement of type `debt` stays a movement. */
  isNewDebt: boolean;
  /** The rule that saving creates. */
  rule: RuleTerms | null;
  confirmAndDelete?: () => Promise<unknown>;
}

const movementFormSchema = movementSchema
  .pick(['type', 'currency', 'categoryId', 'date', 'note'])
  .shape({ amount: amountDraftField });

function toTemplate({ type, amount, currency, categoryId, note }: MovementValues): MovementTemplate {
  return { type, amountMinor: parseAmountOrZero(amount), currency, categoryId, note: note.trim() };
}

/** The state of the Movement form, which saves a movement, a rule or a debt. */
export function useMovementForm({
  movement,
  initialType = 'expense',
  initialRepeat = 'none',
}: MovementFormOptions): MovementFormState {
  const t = useTranslate();
  const account = useAccount();
  const today = useToday();
  const { defaultCurrency } = usePreferences();
  const id = useRecordId(movement?.id);
  const sourceId = useRecordId();
  const ruleId = movement?.recurringRuleId;
  const createsDebt = ({ type }: MovementValues): boolean => !movement && type === 'debt';

  async function saveValues(values: MovementValues): Promise<unknown> {
    if (createsDebt(values)) return submitNewDebt(account, values, sourceId, id);
    const template = toTemplate(values);
    const rule = toRuleTerms(values, template);
    if (rule) {
      // The postings of the rule replace a stored movement.
      await writeRecords(account, async (writer) => {
        await createRule(writer, { ...rule, id: sourceId });
        await writer.deleteRecords('movements', [id]);
      });
      if (rule.startDate > today) showFutureRuleToast(rule);
      return true;
    }

    const input = { ...template, id, date: values.date, createdAt: movement?.createdAt };
    const change = movement ? computePostingChange(movement, template) : {};
    if (!ruleId || Object.keys(change).length === 0) return saveMovement(account, input);
    const scope = await askPostingScope(account, movement, 'change', today);
    if (scope !== 'future') return scope !== null && saveMovement(account, input);
    return writeRecords(account, async (writer) => {
      await updateFuturePostings(writer, ruleId, movement.date, change);
      await writer.saveRecords('movements', [input]);
    });
  }

  async function confirmAndDelete(storedMovement: EditableMovement): Promise<unknown> {
    const scope = await askPostingScope(account, storedMovement, 'delete', today);
    if (ruleId && scope === 'future') {
      return writeRecords(account, async (writer) => {
        await deleteFuturePostings(writer, ruleId, storedMovement.date);
        await writer.deleteRecords('movements', [id]);
      });
    }
    const isConfirmed =
      scope === 'last'
        ? await confirmDestructiveAction({ title: t('deleteTitle'), message: t('deleteMessage') })
        : scope !== null;
    return isConfirmed && deleteMovement(account, id);
  }

  const form = useForm<MovementValues>({
    schema: (values) =>
      createsDebt(values) ? debtFormSchema : movementFormSchema.concat(REPEAT_FORM_SCHEMAS[values.repeat]),
    initialValues: {
      ...INITIAL_DEBT_VALUES,
      ...INITIAL_REPEAT_VALUES,
      repeat: initialRepeat,
      type: movement?.type ?? initialType,
      amount: movement ? toAmountDraft(movement.amountMinor) : '',
      currency: movement?.currency ?? defaultCurrency,
      categoryId: movement?.categoryId ?? null,
      date: movement?.date ?? today,
      note: movement?.note ?? '',
    },
    onSubmit: saveValues,
  });
  const isNewDebt = createsDebt(form.values);
  return {
    form,
    isNewDebt,
    rule: isNewDebt ? null : toRuleTerms(form.values, toTemplate(form.values)),
    confirmAndDelete: movement && (() => confirmAndDelete(movement)),
  };
}
