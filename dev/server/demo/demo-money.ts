import {
  addDaysToDate,
  addMonthsToDate,
  createDefaultCategories,
  getPeriodRange,
  type MovementTemplate,
} from '@libreta/domain';
import { toTimestamp, type DemoContext, type DemoRecords } from './demo-context';

const MONTHLY_INFLATION = 1.018;

/** Category, today's typical price in pesos, average days between purchases, and notes. */
const SPENDING_HABITS: [string, number, number, string[]][] = [
  ['Súper', 48_000, 5, ['Compra semanal', 'Verdulería', 'Carnicería', 'Almacén']],
  ['Comida', 14_000, 3, ['Empanadas', 'Café con medialunas', 'Almuerzo', 'Pizza', 'Helado']],
  ['Transporte', 9_000, 4, ['Carga SUBE', 'Taxi']],
  ['Salidas', 32_000, 9, ['Cine', 'Birras en Palermo', 'Teatro', 'Fútbol 5']],
  ['Compras', 55_000, 24, ['Zapatillas', 'Libros', 'Regalo de cumple']],
  ['Salud', 21_000, 30, ['Farmacia', 'Dentista']],
  ['Hogar', 18_000, 28, ['Ferretería', 'Vivero']],
];

/** Returns the minor units of `pesos` at the prices of `monthCount` months ago, in whole hundreds. */
function computePastPrice(pesos: number, monthCount: number): number {
  return Math.round(pesos / MONTHLY_INFLATION ** monthCount / 100) * 10_000;
}

/** A salaried year: everyday spending, rules that rise every quarter, dollars bought to save, debts and budgets. */
export function buildDemoMoney({ today, drawInteger }: DemoContext, userId: string): DemoRecords {
  const categories = createDefaultCategories(userId, 'es');
  const findCategoryId = (categoryName: string): string | null =>
    categories.find(({ name }) => name === categoryName)?.id ?? null;
  const getMonthDay = (monthsAgo: number, day: number): string =>
    addDaysToDate(addMonthsToDate(getPeriodRange('month', today).startDate, -monthsAgo), day - 1);

  const movements: DemoRecords['movements'] = [
    { type: 'balance_increase', amountMinor: 85_000_000, currency: 'ARS', date: getMonthDay(13, 28) },
    { type: 'savings_increase', amountMinor: 150_000, currency: 'USD', date: getMonthDay(13, 28) },
    {
      type: 'income',
      amountMinor: 42_000,
      currency: 'USD',
      date: addDaysToDate(today, -40),
      note: 'Traducción',
      categoryId: findCategoryId('Honorarios'),
    },
  ];
  for (let daysAgo = 0; daysAgo < 365; daysAgo++) {
    for (const [categoryName, pesos, intervalDays, notes] of SPENDING_HABITS) {
      if (drawInteger(1, intervalDays) > 1) continue;
      movements.push({
        type: 'expense',
        amountMinor: computePastPrice((pesos * drawInteger(55, 145)) / 100, daysAgo / 30),
        currency: 'ARS',
        categoryId: findCategoryId(categoryName),
        date: addDaysToDate(today, -daysAgo),
        note: notes[drawInteger(0, notes.length - 1)],
      });
    }
  }
  for (let monthsAgo = 1; monthsAgo <= 12; monthsAgo++) {
    const date = getMonthDay(monthsAgo, 8);
    movements.push(
      {
        type: 'usd_purchase_to_savings',
        amountMinor: 20_000,
        currency: 'USD',
        counterAmountMinor: computePastPrice(290_000, monthsAgo),
        date,
      },
      { type: 'saving', amountMinor: 10_000_000, currency: 'ARS', categoryId: findCategoryId('Vacaciones'), date },
    );
  }

  const buildTemplate = (note: string, categoryName: string, amountMinor: number): MovementTemplate => ({
    type: categoryName === 'Sueldo' ? 'income' : 'expense',
    amountMinor,
    currency: 'ARS',
    categoryId: findCategoryId(categoryName),
    note,
  });
  const monthlyBills: [note: string, categoryName: string, pesos: number, day: number][] = [
    ['Sueldo', 'Sueldo', 2_150_000, 1],
    ['Alquiler', 'Alquiler', 620_000, 5],
    ['Expensas', 'Hogar', 135_000, 10],
    ['Internet', 'Servicios', 32_900, 12],
    ['Luz y gas', 'Servicios', 61_200, 20],
  ];

  return {
    movements,
    recurringRules: [
      ...monthlyBills.map(([note, categoryName, pesos, day]) => ({
        frequency: 'monthly' as const,
        startDate: getMonthDay(12, day),
        template: buildTemplate(note, categoryName, computePastPrice(pesos, 12)),
        templateChanges: [9, 6, 3, 0].map((monthsAgo) => ({
          template: buildTemplate(note, categoryName, computePastPrice(pesos, monthsAgo)),
          afterDate: getMonthDay(monthsAgo, 0),
          updatedAt: toTimestamp(getMonthDay(monthsAgo, 0), 9),
        })),
      })),
      {
        frequency: 'monthly',
        startDate: getMonthDay(3, 15),
        endDate: getMonthDay(-8, 15),
        installmentCount: 12,
        template: buildTemplate('Notebook', 'Compras', 150_000_000),
      },
    ],
    debts: [
      {
        direction: 'owed_to_me',
        counterpart: 'Martín',
        note: 'Entradas del recital',
        amountMinor: 9_500_000,
        currency: 'ARS',
        status: 'open',
        date: addDaysToDate(today, -12),
        dueDate: addDaysToDate(today, 9),
      },
      {
        direction: 'i_owe',
        counterpart: 'Mamá',
        note: 'Depósito del departamento',
        amountMinor: 30_000,
        currency: 'USD',
        status: 'open',
        date: addDaysToDate(today, -200),
      },
      {
        direction: 'i_owe',
        counterpart: 'Lucía',
        amountMinor: 2_400_000,
        currency: 'ARS',
        status: 'paid',
        date: addDaysToDate(today, -50),
        paidAt: toTimestamp(addDaysToDate(today, -35), 18),
      },
    ],
    budgets: [
      { categoryId: findCategoryId('Súper'), amountMinor: 32_000_000, currency: 'ARS' },
      { categoryId: findCategoryId('Salidas'), amountMinor: 12_000_000, currency: 'ARS' },
      { amountMinor: 180_000_000, currency: 'ARS' },
    ],
  };
}
