import { randomUUID } from 'node:crypto';
import { addDaysToDate, type GroupDetail } from '@libreta/domain';
import type { DemoContext } from './demo-context';

const TRIP_EXPENSES: [description: string, pesos: number, payerIndex: number][] = [
  ['Seña de la cabaña', 180_000, 0],
  ['Reserva de la bodega', 96_000, 1],
  ['Service del auto', 84_000, 2],
];

export async function createDemoGroup({ today, api }: DemoContext): Promise<void> {
  const id = randomUUID();
  await api.request('POST', '/groups', { body: { id, name: 'Viaje a Mendoza', currency: 'ARS' } });
  for (const guestName of ['Bruno', 'Carla'])
    await api.request('POST', `/groups/${id}/members`, { body: { id: randomUUID(), guestName } });
  const { members } = await api.request<GroupDetail>('GET', `/groups/${id}`);
  for (const [description, pesos, payerIndex] of TRIP_EXPENSES) {
    const body = {
      id: randomUUID(),
      description,
      amountMinor: pesos * 100,
      payerMemberId: members[payerIndex]?.id,
      splitMode: 'equal',
      date: addDaysToDate(today, 4 * payerIndex - 10),
      participants: members.map((member) => ({ memberId: member.id })),
    };
    await api.request('POST', `/groups/${id}/expenses`, { body });
  }
}
