import type { Language } from '../account/preferences';
import { MOVEMENT_TYPES, type MovementType } from '../money/movement';
import { normalizeLabel } from './table';

/** Part of the export format: files that users already hold contain these labels. */
export const EXPORTED_TYPE_LABELS: Record<MovementType, Record<Language, string>> = {
  expense: { en: 'Expense', es: 'Gasto' },
  income: { en: 'Income', es: 'Ingreso' },
  saving: { en: 'Saving', es: 'Ahorro' },
  debt: { en: 'Debt', es: 'Deuda' },
  withdrawal: { en: 'Withdrawal from savings', es: 'Retiro de ahorros' },
  balance_increase: { en: 'Balance adjusted up', es: 'Ajuste de saldo a favor' },
  balance_decrease: { en: 'Balance adjusted down', es: 'Ajuste de saldo en contra' },
  savings_increase: { en: 'Savings adjusted up', es: 'Ajuste de ahorros a favor' },
  savings_decrease: { en: 'Savings adjusted down', es: 'Ajuste de ahorros en contra' },
  usd_purchase: { en: 'Dollars bought', es: 'Compra de dólares' },
  usd_sale: { en: 'Dollars sold', es: 'Venta de dólares' },
  usd_purchase_to_savings: { en: 'Dollars bought to save', es: 'Compra de dólares para ahorrar' },
  usd_sale_from_savings: { en: 'Saved dollars sold', es: 'Venta de dólares ahorrados' },
};

const TYPE_SYNONYMS: Partial<Record<MovementType, string>> = {
  expense: 'gastos egreso egresos salida debito debe compra pago extraccion d db dr expenses debit outflow withdrawal',
  income: 'ingresos entrada credito haber cobro deposito c cr h incomes credit inflow deposit',
  saving: 'ahorros savings',
};

const TYPES_BY_LABEL = new Map(
  MOVEMENT_TYPES.flatMap((type) =>
    [...Object.values(EXPORTED_TYPE_LABELS[type]), ...(TYPE_SYNONYMS[type]?.split(' ') ?? [])].map(
      (label) => [normalizeLabel(label), type] as const,
    ),
  ),
);

export function parseTypeCell(cell: string): MovementType | undefined {
  return cell === '' ? undefined : TYPES_BY_LABEL.get(normalizeLabel(cell));
}

export function isPurchaseLabel(cell: string): boolean {
  return /^(?:compra|pago)$/i.test(cell);
}

/** Whether `cell` says what a movement is, unlike "Débito", which says only which way the money went. */
export function isResultTypeLabel(cell: string): boolean {
  return /^(?:gasto|ingreso|expense|income)s?$/i.test(cell);
}
