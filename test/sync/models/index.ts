import { BUDGET_EDITS, BUDGET_INVARIANTS } from './budgets';
import { DEBT_EDITS, DEBT_INVARIANTS } from './debts';
import { MOVEMENT_EDITS } from './movements';
import { NOTE_EDITS, NOTE_INVARIANTS } from './notes';
import { REPLICA_INVARIANTS } from './replicas';
import { TASK_EDITS, TASK_INVARIANTS } from './tasks';
import { RULE_EDITS, RULE_INVARIANTS } from './rules';
import { WALK_AND_MEAL_EDITS } from './walks-and-meals';

/** What a user can do. Each takes `{ writer, choice, device, sequenceNumber }`, where `choice` is a random integer. */
export const EDITS = {
  ...MOVEMENT_EDITS,
  ...RULE_EDITS,
  ...DEBT_EDITS,
  ...WALK_AND_MEAL_EDITS,
  ...BUDGET_EDITS,
  ...NOTE_EDITS,
  ...TASK_EDITS,
};

/** Each takes the simulation with `serverRecords`, by entity, and `today`, after every device has synced. */
export const INVARIANTS = [
  ...REPLICA_INVARIANTS,
  ...RULE_INVARIANTS,
  ...DEBT_INVARIANTS,
  ...BUDGET_INVARIANTS,
  ...NOTE_INVARIANTS,
  ...TASK_INVARIANTS,
];
