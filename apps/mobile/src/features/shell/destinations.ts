import { MOVEMENT_TYPE_LABELS, RECORD_COLORS, type Language } from '@libreta/domain';
import type { IconName } from '../../ui';
import { useSyncStatusLabel } from '../account';
import { useBudgetsSummary } from '../budgets';
import { useCategoriesSummary } from '../categories';
import { useDataSummary } from '../data';
import { useDebtsSummary } from '../debts';
import { useMetricsSummary } from '../metrics';
import { useMealsSummary } from '../meals';
import { useMovementsSummary } from '../movements';
import { useInstallmentsSummary, useRecurringSummary } from '../recurring';
import { useTransfersSummary } from '../transfers';
import { useWalksSummary } from '../walks';

/** An icon that Ionicons has both filled and as an outline. */
type IconFamily<Name = IconName> = Name extends `${infer Family extends IconName}-outline` ? Family : never;

export interface Destination {
  path: string;
  icon: IconFamily;
  label: Record<Language, string>;
}

export interface Tab extends Destination {
  /** The file name under `app/(tabs)`. */
  routeName: string;
  /** What "+" opens on this tab; without it "+" opens the menu. */
  addAction?: Destination;
}

interface ColoredDestination extends Destination {
  color: string;
}

export interface ListedScreen extends ColoredDestination {
  /** A hook that returns the live subtitle of the screen's row in More. */
  useSummary: () => string | undefined;
}

export const NEW_MOVEMENT: Destination = {
  path: '/movements/new',
  icon: 'receipt',
  label: { en: 'New movement', es: 'Nuevo movimiento' },
};

const HOME: Tab = {
  routeName: 'index',
  path: '/',
  icon: 'home',
  label: { en: 'Home', es: 'Inicio' },
  addAction: NEW_MOVEMENT,
};

const NEW_TASK: Destination = { path: '/tasks/new', icon: 'checkbox', label: { en: 'New task', es: 'Nueva tarea' } };

const TASKS: Tab = {
  routeName: 'tasks',
  path: '/tasks',
  icon: 'checkbox',
  label: { en: 'Tasks', es: 'Tareas' },
  addAction: NEW_TASK,
};

const NEW_NOTE: Destination = {
  path: '/notes/new',
  icon: 'document-text',
  label: { en: 'New note', es: 'Nueva nota' },
};

const NOTES: Tab = {
  routeName: 'notes',
  path: '/notes',
  icon: 'document-text',
  label: { en: 'Notes', es: 'Notas' },
  addAction: NEW_NOTE,
};

const GROUPS: Tab = {
  routeName: 'groups',
  path: '/groups',
  icon: 'people',
  label: { en: 'Groups', es: 'Grupos' },
  addAction: { path: '/groups/new', icon: 'people', label: { en: 'New group', es: 'Nuevo grupo' } },
};

export const MORE: Tab = {
  routeName: 'more',
  path: '/more',
  icon: 'ellipsis-horizontal-circle',
  label: { en: 'More', es: 'Más' },
};

const MOVEMENTS: ListedScreen = {
  path: '/movements',
  icon: 'receipt',
  label: { en: 'Movements', es: 'Movimientos' },
  color: RECORD_COLORS.green.light,
  useSummary: useMovementsSummary,
};

const METRICS: ListedScreen = {
  path: '/metrics',
  icon: 'pie-chart',
  label: { en: 'Metrics', es: 'Métricas' },
  color: RECORD_COLORS.blue.light,
  useSummary: useMetricsSummary,
};

const DEBTS: ListedScreen = {
  path: '/debts',
  icon: 'swap-vertical',
  label: { en: 'Debts', es: 'Deudas' },
  color: RECORD_COLORS.violet.light,
  useSummary: useDebtsSummary,
};

const RECURRING: ListedScreen = {
  path: '/recurring',
  icon: 'repeat',
  label: { en: 'Recurring', es: 'Recurrentes' },
  color: RECORD_COLORS.sky.light,
  useSummary: useRecurringSummary,
};

const INSTALLMENTS: ListedScreen = {
  path: '/installments',
  icon: 'card',
  label: { en: 'Installments', es: 'Cuotas' },
  color: RECORD_COLORS.orange.light,
  useSummary: useInstallmentsSummary,
};

const BUDGETS: ListedScreen = {
  path: '/budgets',
  icon: 'speedometer',
  label: { en: 'Budgets', es: 'Presupuestos' },
  color: RECORD_COLORS.yellow.light,
  useSummary: useBudgetsSummary,
};

const TRANSFERS: ListedScreen = {
  path: '/transfers/new',
  icon: 'swap-horizontal',
  label: { en: 'Move or adjust money', es: 'Mover o ajustar plata' },
  color: RECORD_COLORS.teal.light,
  useSummary: useTransfersSummary,
};

const CATEGORIES: ListedScreen = {
  path: '/categories',
  icon: 'pricetags',
  label: { en: 'Categories', es: 'Categorías' },
  color: RECORD_COLORS.pink.light,
  useSummary: useCategoriesSummary,
};

const WALKS: ListedScreen = {
  path: '/walks',
  icon: 'walk',
  label: { en: 'Walks', es: 'Caminatas' },
  color: RECORD_COLORS.olive.light,
  useSummary: useWalksSummary,
};

const MEALS: ListedScreen = {
  path: '/meals',
  icon: 'restaurant',
  label: { en: 'Meals', es: 'Comidas' },
  color: RECORD_COLORS.orange.light,
  useSummary: useMealsSummary,
};

const DATA: ListedScreen = {
  path: '/data',
  icon: 'file-tray-full',
  label: { en: 'Import and export', es: 'Importar y exportar' },
  color: RECORD_COLORS.sky.light,
  useSummary: useDataSummary,
};

const SETTINGS: ListedScreen = {
  path: '/settings',
  icon: 'settings',
  label: { en: 'Settings', es: 'Ajustes' },
  color: RECORD_COLORS.gray.light,
  useSummary: useSyncStatusLabel,
};

export const TABS: Tab[] = [HOME, TASKS, GROUPS, NOTES, MORE];

export const SIDEBAR_DESTINATIONS: Destination[] = [
  HOME,
  MOVEMENTS,
  METRICS,
  DEBTS,
  TASKS,
  GROUPS,
  NOTES,
  WALKS,
  MEALS,
  MORE,
];

/** The rows of More, one array per group. */
export const MORE_GROUPS: ListedScreen[][] = [
  [MOVEMENTS, METRICS, DEBTS, RECURRING, INSTALLMENTS, BUDGETS, TRANSFERS, CATEGORIES],
  [WALKS, MEALS],
  [DATA, SETTINGS],
];

/** The first row of the menu of "+". */
export const MOVEMENT_ADD_ACTIONS: ColoredDestination[] = (
  [
    ['expense', 'arrow-up', 'orange'],
    ['income', 'arrow-down', 'green'],
    ['saving', 'wallet', 'gray'],
    ['debt', 'swap-vertical', 'violet'],
  ] as const
).map(([type, icon, colorName]) => ({
  path: `${NEW_MOVEMENT.path}?type=${type}`,
  icon,
  color: RECORD_COLORS[colorName].light,
  label: MOVEMENT_TYPE_LABELS[type],
}));

/** Every other kind of record in the menu of "+". */
export const OTHER_ADD_ACTIONS: ColoredDestination[] = [
  { ...TRANSFERS, label: { en: 'Dollars, withdrawal or adjustment', es: 'Dólares, retiro o ajuste' } },
  {
    path: '/groups/add-expense',
    icon: 'people',
    color: RECORD_COLORS.pink.light,
    label: { en: 'Shared expense', es: 'Gasto compartido' },
  },
  { ...NEW_TASK, color: RECORD_COLORS.blue.light, label: { en: 'Task', es: 'Tarea' } },
  { ...NEW_NOTE, color: RECORD_COLORS.yellow.light, label: { en: 'Note', es: 'Nota' } },
  { ...MEALS, path: '/meals/new', label: { en: 'Meal', es: 'Comida' } },
  { ...WALKS, label: { en: 'Walk', es: 'Caminata' } },
];
