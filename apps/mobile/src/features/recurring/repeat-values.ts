import {
  addMonthsToDate,
  installmentCountField,
  listValidationIssues,
  recurringRuleSchema,
  type CalendarDate,
  type MovementTemplate,
  type RuleFrequency,
  type RuleTerms,
} from '@libreta/domain';
import { object, string, type AnyObjectSchema } from 'yup';

export const REPEAT_MODES = ['none', 'recurring', 'installments'] as const;

/** The values of the Movement form that turn a movement into a rule. */
export interface RepeatValues {
  date: CalendarDate;
  repeat: (typeof REPEAT_MODES)[number];
  frequency: RuleFrequency;
  endDate: CalendarDate | null;
  installmentCount: string;
  /** Months from `date` to the first installment. */
  firstMonthOffset: number;
}

export const INITIAL_REPEAT_VALUES: Omit<RepeatValues, 'date'> = {
  repeat: 'none',
  frequency: 'monthly',
  endDate: null,
  installmentCount: '3',
  firstMonthOffset: 0,
};

/** Validates `frequency`, and `endDate` against the first date, `date`. */
export const scheduleFormSchema = recurringRuleSchema
  .pick(['frequency', 'endDate'])
  .test('end_before_start', (values, context) => {
    const { date, endDate } = values as RepeatValues;
    return !endDate || endDate >= date || context.createError({ path: 'endDate', message: 'end_before_start' });
  });

const installmentsFormSchema = object({
  installmentCount: string().test('installment_count', (text = '', context) => {
    const [issue] = listValidationIssues(installmentCountField, Number(text));
    return !issue || context.createError({ message: issue.code, params: { max: issue.limit } });
  }),
});

export const REPEAT_FORM_SCHEMAS: Record<RepeatValues['repeat'], AnyObjectSchema> = {
  none: object(),
  recurring: scheduleFormSchema,
  installments: installmentsFormSchema,
};

/** Returns the rule that `values` describe, or null when they describe none or are invalid. */
export function toRuleTerms(values: RepeatValues, template: MovementTemplate): RuleTerms | null {
  const { repeat, date, frequency, endDate } = values;
  if (repeat === 'none' || listValidationIssues(REPEAT_FORM_SCHEMAS[repeat], values).length > 0) return null;
  const rule = { template, templateChanges: [], frequency, startDate: date, endDate, installmentCount: null };
  if (repeat === 'recurring') return rule;
  return {
    ...rule,
    frequency: 'monthly',
    startDate: addMonthsToDate(date, values.firstMonthOffset),
    endDate: null,
    installmentCount: Number(values.installmentCount),
  };
}
