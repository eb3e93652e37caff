import {
  amountDraftField,
  CATEGORY_KINDS,
  computeInstallmentProgress,
  computePostingChange,
  findNextPosting,
  getLatestTemplate,
  getNextOccurrenceDate,
  getPostedThroughDate,
  movementSchema,
  parseAmountOrZero,
  toAmountDraft,
  type CalendarDate,
  type MovementTemplate,
  type RecurringRule,
} from '@libreta/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCommonTranslate } from '../../i18n';
import { useAccount, useToday } from '../../state';
import { writeRecords } from '../../sync';
import { AmountInput, Button, DateRow, FormLoader, FormScreen, ListGroup, Notice, TextRow, useForm } from '../../ui';
import { CategoryPicker } from '../categories';
import { EndedPlan } from './ended-plan';
import { updateRule } from './mutations';
import { PlanProgress } from './plan-progress';
import { PostingNotice } from './posting-notice';
import { useStoredRule } from './queries';
import { ScheduleRows } from './repeat-fields';
import { scheduleFormSchema } from './repeat-values';
import { confirmAndDeleteRule, confirmAndEndRule } from './rule-dialogs';
import { useTranslate } from './translations';

const ruleFormSchema = movementSchema
  .pick(['currency', 'categoryId', 'date', 'note'])
  .shape({ amount: amountDraftField });

interface InitialState {
  hasEnded: boolean;
  posting: MovementTemplate & { date: CalendarDate };
}

/** The next posting of `rule`; for one that has ended, the posting with which it would restart. */
function getInitialState(rule: RecurringRule, today: CalendarDate): InitialState {
  const nextPosting = findNextPosting(rule, today);
  const restartDate = getNextOccurrenceDate({ ...rule, endDate: null }, getPostedThroughDate(rule, today)) ?? today;
  return { hasEnded: !nextPosting, posting: nextPosting ?? { ...getLatestTemplate(rule), date: restartDate } };
}

function RuleForm({ rule }: { rule: RecurringRule }): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const account = useAccount();
  const today = useToday();
  const [{ hasEnded, posting }] = useState(() => getInitialState(rule, today));
  const isPlan = rule.installmentCount !== null;
  const getNewSchedule = ({ frequency, date }: Pick<RecurringRule, 'frequency'> & { date: CalendarDate }) =>
    frequency === rule.frequency && date === posting.date ? undefined : { frequency, startDate: date };
  const form = useForm({
    initialValues: {
      ...posting,
      amount: toAmountDraft(posting.amountMinor),
      frequency: rule.frequency,
      endDate: hasEnded ? null : rule.endDate,
    },
    schema(values) {
      // A running schedule may end before its next date, which is then not posted.
      const endsFromToday = !hasEnded && !getNewSchedule(values) && values.endDate !== null && values.endDate >= today;
      return endsFromToday ? ruleFormSchema : ruleFormSchema.concat(scheduleFormSchema);
    },
    onSubmit(values) {
      const editedPosting = { ...values, amountMinor: parseAmountOrZero(values.amount), note: values.note.trim() };
      const change = {
        posting: computePostingChange(posting, editedPosting),
        schedule: getNewSchedule(values),
        endDate: values.endDate === rule.endDate ? undefined : values.endDate,
      };
      return writeRecords(account, (writer) => updateRule(writer, rule.id, change));
    },
  });

  const categoryKind = CATEGORY_KINDS.find((kind) => kind === posting.type);
  const newSchedule = getNewSchedule(form.values);
  if (isPlan && hasEnded) return <EndedPlan plan={rule} form={form} />;
  return (
    <FormScreen
      form={form}
      title={t(isPlan ? 'editPlan' : 'editRule')}
      submitLabel={t(hasEnded ? 'restart' : 'saveFromNowOn')}
      notice={newSchedule && <PostingNotice rule={{ ...rule, ...newSchedule, endDate: form.values.endDate }} />}
      onDelete={() => confirmAndDeleteRule(account, rule)}
    >
      <Notice message={t(hasEnded ? 'restartMessage' : 'editMessage')} />
      <AmountInput
        label={isPlan ? t('installmentAmount') : undefined}
        currency={form.values.currency}
        onCurrencyChange={form.getFieldProps('currency').onChange}
        {...form.getFieldProps('amount')}
      />
      {isPlan && <PlanProgress plan={{ ...rule, ...computeInstallmentProgress(rule, today) }} />}
      {categoryKind && <CategoryPicker kind={categoryKind} {...form.getFieldProps('categoryId')} />}
      <ListGroup>
        <TextRow icon="create-outline" label={tCommon('noteOptional')} {...form.getFieldProps('note')} />
        {!isPlan && <DateRow label={t('nextDate')} today={today} {...form.getFieldProps('date')} />}
        {!isPlan && (
          <ScheduleRows frequency={form.getFieldProps('frequency')} endDate={form.getFieldProps('endDate')} />
        )}
      </ListGroup>
      {!hasEnded && (
        <Button
          variant="secondary"
          label={t('end')}
          onPress={() => form.completeWith(() => confirmAndEndRule(account, rule))}
        />
      )}
    </FormScreen>
  );
}

export function EditRuleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <FormLoader title={useTranslate()('editRule')} query={useStoredRule(id)}>
      {(rule) => <RuleForm rule={rule} />}
    </FormLoader>
  );
}
