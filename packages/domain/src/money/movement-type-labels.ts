import type { Language } from '../account/preferences';
import type { MovementType } from './movement';

/** Also the title of a movement that has neither a note nor a category. */
export const MOVEMENT_TYPE_LABELS: Record<MovementType, Record<Language, string>> = {
  expense: { en: 'Expense', es: 'Gasto' },
  income: { en: 'Income', es: 'Ingreso' },
  saving: { en: 'Saving', es: 'Ahorro' },
  debt: { en: 'Debt', es: 'Deuda' },
  withdrawal: { en: 'Withdrawal from savings', es: 'Retiro de ahorros' },
  balance_increase: { en: 'Balance adjustment', es: 'Ajuste de saldo' },
  balance_decrease: { en: 'Balance adjustment', es: 'Ajuste de saldo' },
  savings_increase: { en: 'Savings adjustment', es: 'Ajuste de ahorros' },
  savings_decrease: { en: 'Savings adjustment', es: 'Ajuste de ahorros' },
  usd_purchase: { en: 'Dollars bought', es: 'Compra de dólares' },
  usd_sale: { en: 'Dollars sold', es: 'Venta de dólares' },
  usd_purchase_to_savings: { en: 'Dollars bought to save', es: 'Compra de dólares para ahorrar' },
  usd_sale_from_savings: { en: 'Saved dollars sold', es: 'Venta de dólares ahorrados' },
};
