import type { EntityName } from '@libreta/domain';
import { requestCalendarExport } from '../calendar/export-requests';
import { movementPushRule } from '../groups/share-movements';
import { rulePushRule } from '../recurring/rule-push-rule';
import { restoredNotePushRule } from '../restore/restored-note-rule';
import { resolveByLastWrite, type PushRule } from './push-rule';

const preferencesPushRule: PushRule<'preferences'> = {
  resolveVersions: (versions, { userId }) =>
    versions.map((version) => {
      const { id, deleted } = version.pushedRecord;
      return id === userId && !deleted ? resolveByLastWrite(version) : { id, rejectionCode: 'preferences_invalid' };
    }),
  afterPush: requestCalendarExport,
};

/** An entity that is absent here resolves by last write wins alone. */
export const PUSH_RULES: { [Name in EntityName]?: PushRule<Name> } = {
  preferences: preferencesPushRule,
  movements: movementPushRule,
  recurringRules: rulePushRule,
  tasks: { afterPush: requestCalendarExport },
  notes: restoredNotePushRule,
};
