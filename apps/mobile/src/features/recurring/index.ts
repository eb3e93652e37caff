export { InstallmentsScreen } from './installments-screen';
export { createRule, deleteFuturePostings, updateFuturePostings } from './mutations';
export { PostingNotice } from './posting-notice';
export { listLiveRules } from './queries';
export { RecurringScreen } from './recurring-screen';
export { RepeatFields } from './repeat-fields';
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
export { RuleRow } from './rule-row';
export { useInstallmentsSummary, useRecurringSummary } from './summaries';
export { usePostingLabelFormatter } from './use-posting-label-formatter';
