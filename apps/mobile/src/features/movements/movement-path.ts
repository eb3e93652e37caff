import { TEMPLATE_TYPES, type Movement, type MovementTemplate } from '@libreta/domain';

/** A movement that the Movement form edits. */
export type EditableMovement = Movement & MovementTemplate;

export function isEditableMovement(movement: Movement): movement is EditableMovement {
  return !movement.groupId && !movement.debtId && TEMPLATE_TYPES.some((type) => type === movement.type);
}

/** Returns the path of the screen on which `movement` is changed. */
export function getMovementPath(movement: Movement): string {
  const { id, groupId, debtId } = movement;
  if (groupId) return `/groups/${groupId}`;
  if (debtId) return `/debts/${debtId}`;
  return isEditableMovement(movement) ? `/movements/${id}` : `/transfers/${id}`;
}
