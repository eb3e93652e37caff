import {
  addDaysToDate,
  computeTrackDistance,
  MAX_PREVIEW_POINT_COUNT,
  sampleRoute,
  type Food,
  type Meal,
} from '@libreta/domain';
import { SEED_TIMEOUT_MS, toTimestamp, type DemoContext, type DemoRecords } from './demo-context';

const PARK_CENTER = { lat: -34.5711, lng: -58.4173 };
const FIX_INTERVAL_S = 15;

const USUAL_FOODS: [Meal, query: string, grams: number][] = [
  ['breakfast', 'medialuna', 80],
  ['breakfast', 'leche', 200],
  ['lunch', 'milanesa', 180],
  ['lunch', 'pure', 200],
  ['snack', 'manzana', 180],
  ['dinner', 'empanada', 240],
];

/** An uneven loop around the park, at walking speed. */
function buildWalk({ today, drawInteger }: DemoContext, daysAgo: number): NonNullable<DemoRecords['walks']>[number] {
  const startedAt = toTimestamp(addDaysToDate(today, -daysAgo), 18);
  const pointCount = drawInteger(120, 240);
  const lobeCount = drawInteger(2, 4);
  const points = Array.from({ length: pointCount }, (_, index) => {
    const angle = (1.9 * Math.PI * index) / pointCount;
    const radiusDegrees = pointCount * 0.000_027 * (1 + 0.2 * Math.sin(lobeCount * angle + daysAgo));
    return {
      lat: PARK_CENTER.lat + radiusDegrees * Math.sin(angle),
      lng: PARK_CENTER.lng + 1.5 * radiusDegrees * Math.cos(angle),
      t: Date.parse(startedAt) + index * FIX_INTERVAL_S * 1000,
    };
  });
  const durationS = pointCount * FIX_INTERVAL_S;
  return {
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + durationS * 1000).toISOString(),
    durationS,
    distanceM: Math.round(computeTrackDistance(points.map((point) => ({ ...point, accuracyM: 5 })))),
    points,
    previewPoints: sampleRoute(points, MAX_PREVIEW_POINT_COUNT),
  };
}

/** Walks, and two weeks of meals whose calories come from the food search. */
export async function buildDemoHealth(context: DemoContext): Promise<DemoRecords> {
  const { today, drawInteger, api } = context;
  const mealEntries: DemoRecords['mealEntries'] = [];
  for (const [meal, query, usualGrams] of USUAL_FOODS) {
    const options = { query: { q: query, language: 'es' }, timeoutMs: SEED_TIMEOUT_MS };
    const [food] = (await api.request<{ foods: Food[] }>('GET', '/foods', options)).foods;
    if (!food) throw new Error(`The food search has no result for q=${query}`);
    const { id: foodId, name, kcalPer100g } = food;
    for (let daysAgo = meal === 'dinner' ? 1 : 0; daysAgo < 14; daysAgo++) {
      const grams = usualGrams + 10 * drawInteger(-4, 4);
      const kcal = Math.round((kcalPer100g * grams) / 100);
      mealEntries.push({
        date: addDaysToDate(today, -daysAgo),
        meal,
        source: 'search',
        foodId,
        name,
        kcalPer100g,
        grams,
        kcal,
      });
    }
  }
  return { mealEntries, walks: [1, 3, 6, 8, 13, 17, 22, 29].map((daysAgo) => buildWalk(context, daysAgo)) };
}
