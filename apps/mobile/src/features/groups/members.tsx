import { RECORD_COLORS, type GroupDetail, type NamedMember, type Transfer } from '@libreta/domain';
import type { ReactNode } from 'react';
import { IconTile, Text, type Option } from '../../ui';
import { translate } from './translations';

const MEMBER_COLOR_NAMES = ['teal', 'violet', 'pink', 'sky', 'orange', 'green', 'yellow', 'blue'] as const;

export function MemberTile({ member }: { member: NamedMember }): ReactNode {
  const colorName = MEMBER_COLOR_NAMES[member.joinIndex % MEMBER_COLOR_NAMES.length] ?? 'gray';
  const [initial] = member.name.toUpperCase();
  return (
    <IconTile color={RECORD_COLORS[colorName].light}>
      <Text variant="heading" allowFontScaling={false}>
        {initial}
      </Text>
    </IconTile>
  );
}

/** Finds former members too. */
export function getMemberName({ members, formerMembers }: GroupDetail, memberId: string | undefined): string {
  return [...members, ...formerMembers].find(({ id }) => id === memberId)?.name ?? '';
}

/** Like `getMemberName`, with "You" for the signed-in user. */
export function getMemberLabel(group: GroupDetail, memberId: string): string {
  return memberId === group.membership.memberId ? translate('you') : getMemberName(group, memberId);
}

export function toMemberOption(group: GroupDetail, member: NamedMember): Option<string> {
  return { value: member.id, label: getMemberLabel(group, member.id), leading: <MemberTile member={member} /> };
}

/** Returns a sentence such as "Bruno pays you" or "You paid Carla". */
export function describeTransfer(
  group: GroupDetail,
  { fromMemberId, toMemberId }: Transfer,
  verb: 'pays' | 'paid',
): string {
  const { memberId } = group.membership;
  const parties = fromMemberId === memberId ? 'FromYou' : toMemberId === memberId ? 'ToYou' : 'Between';
  return translate(`${verb}${parties}`, {
    from: getMemberName(group, fromMemberId),
    to: getMemberName(group, toMemberId),
  });
}
