import {
  findRuleLimitCode,
  getEarlierDate,
  mergeTemplateChanges,
  type CalendarDate,
  type RecurringRule,
} from '@libreta/domain';
import { and, eq } from 'drizzle-orm';
import type { PushedVersion, PushRule, Resolution } from '../sync/push-rule';
import { recurringRules } from '../sync/tables';
import { updateRuleProgress } from './rule-progress';

/** They never change: a new schedule is a new rule. */
const SCHEDULE_FIELDS = ['frequency', 'startDate', 'installmentCount'] as const;

/**
 * Last write wins, except that `templateChanges` is the union of both versions, a deleted rule ends by `today`, and a
 * concurrent change of the template does not undo a deletion: a rescheduled rule would post beside its successor.
 */
function mergeVersions(
  { pushedRecord, storedRecord }: PushedVersion<RecurringRule>,
  today: CalendarDate,
): Resolution<RecurringRule> {
  const winner = storedRecord && storedRecord.updatedAt >= pushedRecord.updatedAt ? storedRecord : pushedRecord;
  const templateChanges = mergeTemplateChanges(pushedRecord.templateChanges, storedRecord?.templateChanges ?? []);
  const tombstone = [winner, pushedRecord, storedRecord].find(
    (rule) => rule?.deleted && (rule === winner || rule.templateChanges.length < templateChanges.length),
  );
  const mergedRule = {
    ...winner,
    templateChanges,
    ...(tombstone && { deleted: true, endDate: getEarlierDate(today, tombstone.endDate) }),
  };
  const isWinnerUnchanged =
    templateChanges.length === winner.templateChanges.length &&
    mergedRule.deleted === winner.deleted &&
    mergedRule.endDate === winner.endDate;
  return {
    id: winner.id,
    writes: isWinnerUnchanged && winner === storedRecord ? [] : [mergedRule],
    supersedingRecord: isWinnerUnchanged && winner === pushedRecord ? undefined : mergedRule,
  };
}

export const rulePushRule: PushRule<'recurringRules'> = {
  async resolveVersions(versions, writer) {
    const today = await writer.getToday();
    const isLiveRule = and(eq(recurringRules.userId, writer.userId), eq(recurringRules.deleted, false));
    let ruleCount = await writer.transaction.$count(recurringRules, isLiveRule);

    return versions.map((version) => {
      const { pushedRecord, storedRecord } = version;
      const { id, startDate } = pushedRecord;
      if (storedRecord && SCHEDULE_FIELDS.some((field) => storedRecord[field] !== pushedRecord[field])) {
        return { id, rejectionCode: 'schedule_changed' };
      }
      // A new tombstone counts too, because it also produces movements.
      const isAdded = !storedRecord || (storedRecord.deleted && !pushedRecord.deleted);
      const rejectionCode = isAdded && findRuleLimitCode(startDate, ruleCount, today);
      if (rejectionCode) return { id, rejectionCode };

      const resolution = mergeVersions(version, today);
      if (isAdded) ruleCount++;
      else if (!storedRecord.deleted && resolution.writes?.[0]?.deleted) ruleCount--;
      return resolution;
    });
  },
  async afterPush(writer, ruleIds) {
    const rules = await writer.findRecords('recurringRules', 'id', ruleIds);
    await updateRuleProgress(writer.batch, [{ userId: writer.userId, today: await writer.getToday(), rules }]);
  },
};
