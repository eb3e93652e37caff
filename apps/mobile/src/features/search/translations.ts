import { defineTranslations } from '../../i18n';

export const { useTranslate } = defineTranslations('search', {
  en: {
    title: 'Search',
    searchEverything: 'Search everything',
    kind: 'Search in',
    all: 'All',
    movements: 'Movements',
    debts: 'Debts',
    tasks: 'Tasks',
    notes: 'Notes',
    groups: 'Groups',
    promptTitle: 'What are you looking for?',
    promptMessage: 'Type a word, a name or an amount. It works offline too.',
    noResultsTitle: 'No results',
    noResultsMessage: 'Check the spelling, or try fewer words.',
  },
  es: {
    title: 'Buscar',
    searchEverything: 'Buscar en todo',
    kind: 'Buscar en',
    all: 'Todo',
    movements: 'Movimientos',
    debts: 'Deudas',
    tasks: 'Tareas',
    notes: 'Notas',
    groups: 'Grupos',
    promptTitle: '¿Qué buscás?',
    promptMessage: 'Escribí una palabra, un nombre o un monto. También funciona sin conexión.',
    noResultsTitle: 'Sin resultados',
    noResultsMessage: 'Revisá cómo lo escribiste o probá con menos palabras.',
  },
});
