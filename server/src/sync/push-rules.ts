import type { EntityName } from '@libreta/domain';
import { notePushRule } from '../notes/note-push-rule';
import { rulePushRule } from '../recurring/rule-push-rule';
import { resolveByLastWrite, type PushRule } from './push-rule';

const preferencesPushRule: PushRule<'preferences'> = {
  resolveVersions: (versions, { userId }) =>
    versions.map((version) => {
      const { id, deleted } = version.pushedRecord;
      return id === userId && !deleted ? resolveByLastWrite(version) : { id, rejectionCode: 'preferences_invalid' };
    }),
};

/** An entity that is absent here resolves by last write wins alone. */
export const PUSH_RULES: { [Name in EntityName]?: PushRule<Name> } = {
  preferences: preferencesPushRule,
  recurringRules: rulePushRule,
  notes: notePushRule,
};
