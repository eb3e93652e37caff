import { writeFileSync } from 'node:fs';
import { FOOD_TABLE_URL } from '../src/foods/food-table';
import { buildFoodTable, readFoodSources } from './foods/build-food-table';

// One food per line keeps a diff readable.
const lines = buildFoodTable(readFoodSources()).map((row) => JSON.stringify(row));
writeFileSync(FOOD_TABLE_URL, `[\n${lines.join(',\n')}\n]\n`);
console.log(`Wrote ${lines.length} foods`);
