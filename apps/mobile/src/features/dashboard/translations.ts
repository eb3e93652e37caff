import { defineTranslations } from '../../i18n';

export const { useTranslate } = defineTranslations('dashboard', {
  en: {
    title: 'Home',
    balance: 'Balance',
    balanceInARS: 'In pesos: {{amount}}',
    balanceInUSD: 'In dollars: {{amount}}',
    monthResult: 'Month result',
    savings: 'Savings',
    movements: 'Movements',
    debts: 'Debts',
    metrics: 'Metrics',
    recentMovements: 'Latest movements',
  },
  es: {
    title: 'Inicio',
    balance: 'Saldo',
    balanceInARS: 'En pesos: {{amount}}',
    balanceInUSD: 'En dólares: {{amount}}',
    monthResult: 'Resultado del mes',
    savings: 'Ahorros',
    movements: 'Movimientos',
    debts: 'Deudas',
    metrics: 'Métricas',
    recentMovements: 'Últimos movimientos',
  },
});
