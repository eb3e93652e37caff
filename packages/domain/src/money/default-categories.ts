import { v5 as createUuidV5 } from 'uuid';
import type { Language } from '../account/preferences';
import { RECORD_COLORS, type RecordColorName } from '../colors';
import type { Category, CategoryKind } from './category';

type DefaultCategory = Record<Language, string> & { kind: CategoryKind; icon: string; colorName: RecordColorName };

/** Listed in the order in which a form offers them until usage ranks them. */
const DEFAULT_CATEGORIES: DefaultCategory[] = [
  { kind: 'expense', en: 'Food', es: 'Comida', icon: 'restaurant', colorName: 'orange' },
  { kind: 'expense', en: 'Groceries', es: 'Súper', icon: 'cart', colorName: 'olive' },
  { kind: 'expense', en: 'Transport', es: 'Transporte', icon: 'bus', colorName: 'blue' },
  { kind: 'expense', en: 'Utilities', es: 'Servicios', icon: 'flash', colorName: 'sky' },
  { kind: 'expense', en: 'Rent', es: 'Alquiler', icon: 'key', colorName: 'violet' },
  { kind: 'expense', en: 'Health', es: 'Salud', icon: 'medkit', colorName: 'red' },
  { kind: 'expense', en: 'Going out', es: 'Salidas', icon: 'beer', colorName: 'yellow' },
  { kind: 'expense', en: 'Shopping', es: 'Compras', icon: 'bag-handle', colorName: 'pink' },
  { kind: 'expense', en: 'Household', es: 'Hogar', icon: 'home', colorName: 'teal' },
  { kind: 'expense', en: 'Education', es: 'Educación', icon: 'school', colorName: 'gray' },
  { kind: 'income', en: 'Salary', es: 'Sueldo', icon: 'briefcase', colorName: 'green' },
  { kind: 'income', en: 'Freelance', es: 'Honorarios', icon: 'laptop', colorName: 'teal' },
  { kind: 'income', en: 'Gifts', es: 'Regalos', icon: 'gift', colorName: 'pink' },
  { kind: 'saving', en: 'Reserve', es: 'Reserva', icon: 'shield-checkmark', colorName: 'gray' },
  { kind: 'saving', en: 'Holidays', es: 'Vacaciones', icon: 'airplane', colorName: 'sky' },
];

/** The ids derive from `userId` and are the same in every language. */
export function createDefaultCategories(userId: string, language: Language): Omit<Category, 'updatedAt'>[] {
  return DEFAULT_CATEGORIES.map((category) => ({
    id: createUuidV5(`category:${category.en}`, userId),
    deleted: false,
    name: category[language],
    kind: category.kind,
    color: RECORD_COLORS[category.colorName].light,
    icon: category.icon,
  }));
}
