import type { KeyboardEvent } from 'react';
import type { GetKeyProps } from './key-props.types';

/** The activation key of each role that react-native-web does not handle. */
const ACTIVATION_KEYS: Record<string, string> = { checkbox: ' ', radio: ' ', switch: ' ', tab: ' ', link: 'Enter' };

function listGroupMembers(member: HTMLElement): HTMLElement[] {
  const group = member.closest('[role=radiogroup], [role=tablist]');
  return [...(group?.querySelectorAll<HTMLElement>('[role=radio], [role=tab]') ?? [])].filter(
    ({ ariaDisabled }) => ariaDisabled !== 'true',
  );
}

/** A group is one stop of the Tab key: its selected member, or else its first. */
function updateTabIndexes(member: HTMLElement): void {
  const members = listGroupMembers(member);
  const tabStop = members.find((other) => other.matches('[aria-checked=true], [aria-selected=true]')) ?? members[0];
  for (const other of members) other.tabIndex = other === tabStop ? 0 : -1;
}

function handleGroupKey(event: KeyboardEvent<HTMLElement>): void {
  if (event.altKey || event.ctrlKey || event.metaKey) return;
  const members = listGroupMembers(event.currentTarget);
  const index = members.indexOf(event.currentTarget);
  const [previousIndex, nextIndex] = [index - 1, (index + 1) % members.length];
  const targetIndexes: Record<string, number> = {
    ArrowLeft: previousIndex,
    ArrowUp: previousIndex,
    ArrowRight: nextIndex,
    ArrowDown: nextIndex,
    Home: 0,
    End: -1,
  };
  const targetIndex = targetIndexes[event.key];
  const target = targetIndex === undefined ? undefined : members.at(targetIndex);
  if (!target) return;
  event.preventDefault();
  event.currentTarget.tabIndex = -1;
  target.tabIndex = 0;
  target.focus();
  // A choice closes a sheet, so there it takes Space or Enter.
  if (target.ariaChecked !== 'true' && !target.closest('[data-sheet]')) target.click();
}

export const getKeyProps: GetKeyProps = ({ role, href, onPress }) => {
  // The browser handles the keys of an `<a href>`.
  if (href || !(role in ACTIVATION_KEYS)) return undefined;
  const isGroupMember = role === 'radio' || role === 'tab';
  return {
    // A new function on every render, so React calls it after each commit.
    ...(isGroupMember && { ref: (member: HTMLElement | null) => void (member && updateTabIndexes(member)) }),
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      if (isGroupMember) handleGroupKey(event);
      if (event.key !== ACTIVATION_KEYS[role]) return;
      event.preventDefault();
      if (!event.repeat) onPress?.();
    },
  };
};
