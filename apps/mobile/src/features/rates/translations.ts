import { defineErrorTexts, defineTranslations } from '../../i18n';

export const { useTranslate } = defineTranslations('rates', {
  en: {
    title: 'Dollar rate',
    total: 'Total',
    ARSDescription: 'Pesos only',
    USDDescription: 'Dollars only',
    totalDescription: 'Pesos and dollars together',
    user: 'My rate',
    operator: 'Libreta’s rate',
    rateDescription: '{{source}}: US$\u00A01 = {{rate}}',
    rateFrom: 'rate from {{date}}',
    totalsSplit: 'There is no dollar rate yet, so totals stay split. Set your own',
    notSet: 'Not set yet',
    inUse: 'In use',
    pesosPerDollar: 'Pesos per dollar',
    explanation: 'Totals that combine pesos and dollars use the newer of the two rates. Your movements never change.',
    saveOwnRate: 'Use this rate',
    removeOwnRate: 'Remove my rate',
  },
  es: {
    title: 'Cotización del dólar',
    total: 'Total',
    ARSDescription: 'Solo pesos',
    USDDescription: 'Solo dólares',
    totalDescription: 'Pesos y dólares juntos',
    user: 'Mi cotización',
    operator: 'Cotización de Libreta',
    rateDescription: '{{source}}: US$\u00A01 = {{rate}}',
    rateFrom: 'del {{date}}',
    totalsSplit: 'Todavía no hay cotización y los totales van separados. Cargá la tuya',
    notSet: 'Todavía sin cargar',
    inUse: 'En uso',
    pesosPerDollar: 'Pesos por dólar',
    explanation: 'Los totales que suman pesos y dólares usan la más nueva de las dos. Tus movimientos no cambian.',
    saveOwnRate: 'Usar esta cotización',
    removeOwnRate: 'Quitar mi cotización',
  },
});

defineErrorTexts({
  en: {
    rate_invalid: 'Enter how many pesos one dollar costs.',
    total_too_large: 'The total is too large to show. Your movements are safe. Check the dollar rate.',
  },
  es: {
    rate_invalid: 'Ingresá cuántos pesos cuesta un dólar.',
    total_too_large:
      'El total es demasiado grande para mostrarlo. Tus movimientos están a salvo. Revisá la cotización.',
  },
});
