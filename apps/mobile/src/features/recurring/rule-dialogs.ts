import { findNextPosting, type CalendarDate, type Movement, type RecurringRule, type RuleTerms } from '@libreta/domain';
import { router } from 'expo-router';
import { findLiveRecord } from '../../database';
import type { Account } from '../../state';
import { writeRecords } from '../../sync';
import { askChoice, confirmDestructiveAction, showToast } from '../../ui';
import { deleteRule, deleteRuleMovements, endRule, listRuleMovements } from './mutations';
import { translate } from './translations';

/** Confirms a saved `rule` that starts after today, because it changes no total on the screen behind the form. */
export function showFutureRuleToast(rule: RuleTerms): void {
  showToast(translate('savedForLater'), {
    label: translate('view'),
    onPress: () => router.navigate(rule.installmentCount ? '/installments' : '/recurring'),
  });
}

/** Resolves to false when the user cancels. */
export async function confirmAndEndRule(account: Account, rule: RecurringRule): Promise<unknown> {
  const isConfirmed = await confirmDestructiveAction({
    title: translate(rule.installmentCount ? 'endPlanTitle' : 'endRuleTitle'),
    message: translate('endMessage'),
    confirmLabel: translate('end'),
  });
  return isConfirmed && writeRecords(account, (writer) => endRule(writer, rule.id));
}

/** Asks whether the posted movements go too. Resolves to false when the user cancels. */
export async function confirmAndDeleteRule(account: Account, rule: RecurringRule): Promise<unknown> {
  const count = (await listRuleMovements(account.database.reader, rule.id)).length;
  const title = translate(rule.installmentCount ? 'deletePlanTitle' : 'deleteRuleTitle');
  const choice = await (count === 0
    ? confirmDestructiveAction({ title })
    : askChoice({
        title,
        message: translate('deleteMessage', { count }),
        choices: [
          { value: 'keepMovements', label: translate('keepMovements', { count }) },
          { value: 'deleteMovements', label: translate('deleteMovements', { count }), isDestructive: true },
        ],
      }));
  if (!choice) return false;
  return writeRecords(account, async (writer) => {
    await deleteRule(writer, rule.id);
    if (choice === 'deleteMovements') await deleteRuleMovements(writer, rule.id);
  });
}

/**
 * Asks "only this one" or "this and future ones" before `action` on `movement`. Resolves to null when the user
 * cancels, and to `last`, without asking, when no live rule has a later posting.
 */
export async function askPostingScope(
  { database: { reader } }: Account,
  movement: Movement,
  action: 'change' | 'delete',
  today: CalendarDate,
): Promise<'single' | 'future' | 'last' | null> {
  const rule = movement.recurringRuleId && (await findLiveRecord(reader, 'recurringRules', movement.recurringRuleId));
  if (!rule) return 'last';
  const count = (await listRuleMovements(reader, rule.id, movement.date)).length;
  if (count === 0 && !findNextPosting(rule, today)) return 'last';
  const isDestructive = action === 'delete';
  return askChoice({
    title: translate(`${action}ScopeTitle`),
    message: translate(count > 0 ? 'laterPostingCount' : 'scopeMessage', { count }),
    choices: [
      { value: 'single', label: translate('onlyThisOne'), isDestructive },
      { value: 'future', label: translate('thisAndFutureOnes'), isDestructive },
    ],
  });
}
