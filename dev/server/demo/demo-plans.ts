import { randomUUID } from 'node:crypto';
import { addDaysToDate, RECORD_COLORS } from '@libreta/domain';
import { toTimestamp, type DemoContext, type DemoRecords } from './demo-context';

const { red, blue, olive, violet, pink, yellow, teal, orange } = RECORD_COLORS;
const COMPLETED_TITLES = ['Pagar la tarjeta', 'Llamar al plomero', 'Retirar el paquete', 'Lavar la bici', 'Facturar'];

function formatChecklist(items: Record<string, boolean>): string {
  const itemHtml = Object.entries(items).map(
    ([text, isChecked]) =>
      `<li data-type="taskItem" data-checked="${isChecked}"><label><input type="checkbox"${isChecked ? ' checked="checked"' : ''}><span></span></label><div><p>${text}</p></div></li>`,
  );
  return `<ul data-type="taskList">${itemHtml.join('')}</ul>`;
}

/** Tasks and notes. */
export function buildDemoPlans({ today }: DemoContext): DemoRecords {
  const getDate = (dayOffset: number): string => addDaysToDate(today, dayOffset);
  const openTask = { status: 'open', repeat: 'none', priority: 2 } as const;
  const completedTasks = Array.from({ length: 12 }).flatMap((_, monthIndex) =>
    COMPLETED_TITLES.map((title, titleIndex) => {
      const date = getDate(-1 - 30 * monthIndex - 5 * titleIndex);
      return {
        ...openTask,
        title,
        date,
        color: violet.light,
        status: 'done' as const,
        completedAt: toTimestamp(date, 19),
      };
    }),
  );
  const travelFolder = { id: randomUUID(), name: 'Viajes', color: teal.light };
  const recipeFolder = { id: randomUUID(), name: 'Recetas', color: orange.light };

  return {
    tasks: [
      { ...openTask, title: 'Pagar las expensas', date: today, time: '10:00', priority: 3, color: red.light },
      { ...openTask, title: 'Sacar turno con la dentista', date: today, color: blue.light },
      { ...openTask, title: 'Regar las plantas', date: today, priority: 1, repeat: 'weekly', color: olive.light },
      { ...openTask, title: 'Cumple de Carla', date: getDate(5), time: '21:00', color: pink.light },
      { ...openTask, title: 'Pagar el monotributo', date: getDate(12), repeat: 'monthly', color: blue.light },
      ...completedTasks,
    ],
    noteFolders: [travelFolder, recipeFolder],
    notes: [
      {
        title: 'Mendoza',
        folderId: travelFolder.id,
        color: teal.light,
        pinned: true,
        bodyHtml: [
          '<p>Salimos el <strong>viernes</strong> a la mañana. La cabaña ya está señada.</p><h2>Antes de salir</h2>',
          formatChecklist({ 'Reservar la bodega': true, 'Revisar las cubiertas': false, 'Comprar yerba': false }),
          '<h2>Para visitar</h2><ul><li><p>Potrerillos</p></li><li><p>Valle de Uco</p></li></ul>',
        ].join(''),
      },
      {
        title: 'Ñoquis de la abuela',
        folderId: recipeFolder.id,
        color: orange.light,
        updatedAt: toTimestamp(getDate(-9), 20),
        bodyHtml:
          '<ol><li><p>Hervir un kilo de papas con cáscara.</p></li><li><p>Pisarlas con un huevo y 300 g de harina.</p></li></ol><blockquote><p>No amasar de más.</p></blockquote>',
      },
      {
        title: 'Súper',
        color: yellow.light,
        updatedAt: toTimestamp(getDate(-1), 9),
        bodyHtml: formatChecklist({ Pan: false, 'Dulce de leche': false, Detergente: true }),
      },
    ],
  };
}
