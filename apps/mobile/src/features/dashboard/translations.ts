import { defineTranslations } from '../../i18n';

export const { useTranslate } = defineTranslations('dashboard', {
  en: {
    title: 'Home',
    balance: 'Balance',
    balanceInARS: 'In pesos',
    balanceInUSD: 'In dollars',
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
    balanceInARS: 'En pesos',
    balanceInUSD: 'En dólares',
    monthResult: 'Resultado del mes',
    savings: 'Ahorros',
    movements: 'Movimientos',
    debts: 'Deudas',
    metrics: 'Métricas',
    recentMovements: 'Últimos movimientos',
  },
});
