import { randomUUID } from 'node:crypto';
import { detectColumns } from '@libreta/domain/import';
import { commitImport } from '@libreta/mobile/src/features/data/import/mutations';
import { planImport } from '@libreta/mobile/src/features/data/import/plan-import';
import { readWorksheets } from '@libreta/mobile/src/features/data/read-file';

export function buildFile(content) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name: 'file', byteCount: bytes.length, readBytes: async () => bytes };
}

export function buildCsv(...lines) {
  return ['Fecha;Descripción;Monto;Categoría', ...lines].join('\n');
}

export async function planFile(device, content, options = {}) {
  const [{ table }] = await readWorksheets(buildFile(content));
  const defaults = { importId: randomUUID(), currency: 'ARS', timeZone: 'UTC' };
  return planImport(device.database.reader, table, { ...detectColumns(table), ...defaults, ...options });
}

export async function importFile(device, content, options) {
  return commitImport(device, await planFile(device, content, options));
}
