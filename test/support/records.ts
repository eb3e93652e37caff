import { randomUUID } from 'node:crypto';

// Builders of valid wire records. Each holds only the required fields.

function buildRecord(requiredFields, fields) {
  return { id: randomUUID(), updatedAt: '2027-01-01T12:00:00.000Z', deleted: false, ...requiredFields, ...fields };
}

export function buildMovement(fields = {}) {
  return buildRecord({ type: 'expense', amountMinor: 150_000, currency: 'ARS', date: '2027-01-01' }, fields);
}

export function buildCategory(fields = {}) {
  return buildRecord({ name: 'Pets', kind: 'expense', color: '#2557D6' }, fields);
}

export function buildTemplate(fields = {}) {
  return { type: 'expense', amountMinor: 100_000, currency: 'ARS', categoryId: null, note: 'Rent', ...fields };
}

export function buildRule(fields = {}) {
  return buildRecord({ template: buildTemplate(), frequency: 'monthly', startDate: '2027-01-10' }, fields);
}

export function buildDebt(fields = {}) {
  return buildRecord(
    { direction: 'i_owe', counterpart: 'Bruno', amountMinor: 500_000, currency: 'ARS', status: 'open' },
    fields,
  );
}

export function buildTask(fields = {}) {
  return buildRecord(
    { title: 'Water the plants', date: '2027-03-15', priority: 2, color: '#2557D6', repeat: 'none', status: 'open' },
    fields,
  );
}

export function buildNote(fields = {}) {
  return buildRecord({ title: 'Shopping', bodyHtml: '<p>leche</p>', color: '#A8761F' }, fields);
}

export function buildWalk(fields = {}) {
  const times = { startedAt: '2027-01-01T11:00:00.000Z', endedAt: '2027-01-01T11:30:00.000Z' };
  return buildRecord({ ...times, distanceM: 2_500, durationS: 1_800, points: [] }, fields);
}

export function buildMealEntry(fields = {}) {
  return buildRecord({ date: '2027-01-01', meal: 'lunch', name: 'Tarta', kcal: 250, source: 'manual' }, fields);
}
