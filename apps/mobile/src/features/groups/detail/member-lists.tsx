import type { GroupDetail } from '@libreta/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Column, Icon, ListGroup, ListRow } from '../../../ui';
import { getOwnNetKey, NetAmount } from '../group-row';
import { getMemberLabel, MemberTile } from '../members';
import { useTranslate } from '../translations';
import { SettlementSection } from './settlement';

const OTHER_MEMBER_NET_KEYS = { youAreOwed: 'isOwed', youOwe: 'owes', settledUp: 'settledUp' } as const;

export function BalanceList({ group }: { group: GroupDetail }): ReactNode {
  const t = useTranslate();
  return (
    <Column gap="lg">
      <ListGroup>
        {group.members.map((member) => {
          const netKey = getOwnNetKey(member.netMinor);
          const status = t(member.id === group.membership.memberId ? netKey : OTHER_MEMBER_NET_KEYS[netKey]);
          return (
            <ListRow
              key={member.id}
              testID="balance-row"
              title={getMemberLabel(group, member.id)}
              subtitle={member.userId ? status : `${t('guest')} · ${status}`}
              leading={<MemberTile member={member} />}
              value={<NetAmount netMinor={member.netMinor} currency={group.currency} />}
            />
          );
        })}
      </ListGroup>
      <SettlementSection group={group} />
    </Column>
  );
}

const MEMBER_LINKS = [
  { textKey: 'invite', icon: 'link-outline', path: 'invite' },
  { textKey: 'addGuest', icon: 'person-add-outline', path: 'members/new' },
  { textKey: 'activity', icon: 'time-outline', path: 'activity' },
] as const;

export function MemberList({ group }: { group: GroupDetail }): ReactNode {
  const t = useTranslate();
  const openPath = (path: string): void => router.push(`/groups/${group.id}/${path}`);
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
            onPress={() => openPath(member.id === group.membership.memberId ? 'settings' : `members/${member.id}`)}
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
            onPress={() => openPath(path)}
          />
        ))}
      </ListGroup>
    </Column>
  );
}
