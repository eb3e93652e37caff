import {
  amountDraftField,
  CATEGORY_KINDS,
  computePostingChange,
  findNextPosting,
  getLatestTemplate,
  getNextOccurrenceDate,
  getPostedThroughDate,
  movementSchema,
  parseAmountOrZero,
  toAmountDraft,
  type CalendarDate,
  type RecurringRule,
} from '@libreta/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount, useToday } from '../../state';
import { writeRecords } from '../../sync';
import { AmountInput, Button, DateRow, FormLoader, FormScreen, ListGroup, Notice, TextRow, useForm } from '../../ui';
import { CategoryPicker } from '../categories';
import { EndedPlan } from './ended-plan';
import { updateRule } from './mutations';
import { useStoredRule } from './queries';
import { PostingNotice, ScheduleRows } from './repeat-fields';
import { scheduleFormSchema } from './repeat-values';
import { confirmAndDeleteRule, confirmAndEndRule } from './rule-dialogs';
import { useTranslate } from './translations';

const ruleFormSchema = movementSchema
  .pick(['currency', 'categoryId', 'date', 'note'])
  .shape({ amount: amountDraftField })
  .concat(scheduleFormSchema);

/** The next posting of `rule`; for one that has ended, the posting with which it would restart. */
function getInitialState(rule: RecurringRule, today: CalendarDate) {
  const nextPosting = findNextPosting(rule, today);
  const restartDate = getNextOccurrenceDate({ ...rule, endDate: null }, getPostedThroughDate(rule, today)) ?? today;
  return { hasEnded: !nextPosting, posting: nextPosting ?? { ...getLatestTemplate(rule), date: restartDate } };
}

function RuleForm({ rule }: { rule: RecurringRule }): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const today = useToday();
  const [{ hasEnded, posting }] = useState(() => getInitialState(rule, today));
  const isPlan = rule.installmentCount !== null;
  const getNewSchedule = ({ frequency, date }: Pick<RecurringRule, 'frequency'> & { date: CalendarDate }) =>
    frequency === rule.frequency && date === posting.date ? undefined : { frequency, startDate: date };
  const form = useForm({
    schema: ruleFormSchema,
    initialValues: {
      ...posting,
      amount: toAmountDraft(posting.amountMinor),
      frequency: rule.frequency,
      endDate: hasEnded ? null : rule.endDate,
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
      notice={
        newSchedule && <PostingNotice rule={{ ...newSchedule, endDate: form.values.endDate, installmentCount: null }} />
      }
      onDelete={() => confirmAndDeleteRule(account, rule)}
    >
      <Notice message={t(hasEnded ? 'restartMessage' : 'editMessage')} />
      <AmountInput
        label={isPlan ? t('installmentAmount') : undefined}
        currency={form.values.currency}
        onCurrencyChange={form.getFieldProps('currency').onChange}
        {...form.getFieldProps('amount')}
      />
      {categoryKind && <CategoryPicker kind={categoryKind} {...form.getFieldProps('categoryId')} />}
      <ListGroup>
        <TextRow icon="create-outline" label={t('note')} {...form.getFieldProps('note')} />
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
