import { randomUUID } from 'node:crypto';

export function buildSharedExpense(payerMemberId, amountMinor, memberIds, fields = {}) {
  const participants = memberIds.map((memberId) => ({ memberId }));
  const defaults = { id: randomUUID(), description: 'Dinner', splitMode: 'equal', date: '2027-01-01' };
  return { ...defaults, payerMemberId, amountMinor, participants, ...fields };
}

export function buildPayment(fromMemberId, toMemberId, amountMinor) {
  return { id: randomUUID(), fromMemberId, toMemberId, amountMinor, date: '2027-01-02' };
}

/** Creates a group through the API. Each of `others` is an API user, who joins, or the name of a guest. */
export async function createApiGroup(owner, others = [], name = 'Trip') {
  const { id, joinCode } = await owner.requestBody('POST', '/groups', { id: randomUUID(), name, currency: 'ARS' });
  const path = `/groups/${id}`;
  for (const other of others) {
    await (typeof other === 'string'
      ? owner.requestBody('POST', `${path}/members`, { id: randomUUID(), guestName: other })
      : other.requestBody('POST', '/groups/join', { code: joinCode }));
  }
  const readDetail = (user = owner) => user.requestBody('GET', path);
  const memberIds = (await readDetail()).members.map((member) => member.id);
  return {
    id,
    path,
    joinCode,
    memberIds,
    readDetail,
    readNets: async (user) => (await readDetail(user)).members.map((member) => member.netMinor),
    /** Returns the request body, which an edit can spread. */
    async addExpense(payerMemberId, amountMinor, participantIds = memberIds, fields = {}) {
      const expense = buildSharedExpense(payerMemberId, amountMinor, participantIds, fields);
      await owner.requestBody('POST', `${path}/expenses`, expense);
      return expense;
    },
    addPayment: (...parameters) => owner.requestBody('POST', `${path}/payments`, buildPayment(...parameters)),
  };
}
