import type { GroupDetail } from '@libreta/domain';
import type { ReactNode } from 'react';
import { Column, getLinkProps, Icon, ListGroup, ListRow } from '../../../ui';
import { getMemberLabel, MemberTile } from '../members';
import { useTranslate } from '../translations';

const MEMBER_LINKS = [
  { textKey: 'invite', icon: 'link-outline', path: 'invite' },
  { textKey: 'addGuest', icon: 'person-add-outline', path: 'members/new' },
  { textKey: 'activity', icon: 'time-outline', path: 'activity' },
] as const;

export function MemberList({ group }: { group: GroupDetail }): ReactNode {
  const t = useTranslate();
  const groupPath = `/groups/${group.id}`;
  return (
    <Column gap="lg">
      <ListGroup>
        {group.members.map((member) => (
          <ListRow
            key={member.id}
            hasChevron
            testID="member-row"
            title={getMemberLabel(group, member.id)}
            subtitle={t(member.userId ? member.role : 'guest')}
            leading={<MemberTile member={member} />}
            {...getLinkProps(
              groupPath + (member.id === group.membership.memberId ? '/settings' : `/members/${member.id}`),
            )}
          />
        ))}
      </ListGroup>
      <ListGroup>
        {MEMBER_LINKS.map(({ textKey, icon, path }) => (
          <ListRow
            key={path}
            hasChevron
            title={t(textKey)}
            leading={<Icon name={icon} />}
            {...getLinkProps(`${groupPath}/${path}`)}
          />
        ))}
      </ListGroup>
    </Column>
  );
}
