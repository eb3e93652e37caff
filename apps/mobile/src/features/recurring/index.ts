export { InstallmentsScreen } from './installments-screen';
export { createRule, deleteFuturePostings, updateFuturePostings } from './mutations';
export { listLiveRules } from './queries';
export { RecurringScreen } from './recurring-screen';
export { PostingNotice, RepeatFields } from './repeat-fields';
export {
  INITIAL_REPEAT_VALUES,
  REPEAT_FORM_SCHEMAS,
  REPEAT_MODES,
  toRuleTerms,
  type RepeatValues,
} from './repeat-values';
export { askPostingScope, showFutureRuleToast } from './rule-dialogs';
export { EditRuleScreen } from './rule-form';
export { RuleLinkRow } from './rule-link-row';
export { RuleRow, usePostingLabelFormatter } from './rule-row';
export { useInstallmentsSummary, useRecurringSummary } from './summaries';
