import { object, type InferType } from 'yup';
import { DEFAULT_TIME_ZONE, isTimeZone } from '../dates/time-zone';
import { syncRecordFields, type EntityDefinition } from '../sync/entity-definition';
import {
  booleanField,
  createEnumField,
  createStringField,
  currencyField,
  timestampField,
  usdArsField,
} from '../validation/fields';

export const LANGUAGES = ['es', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

/** The single record whose `id` is the user's id. */
const preferencesSchema = object({
  ...syncRecordFields,
  defaultCurrency: currencyField,
  theme: createEnumField(THEME_PREFERENCES),
  language: createEnumField(LANGUAGE_PREFERENCES),
  timeZone: createStringField('time_zone_invalid', isTimeZone),
  calendarLinked: booleanField,
  /** The user's own USD to ARS rate, and when they set it. */
  ownUsdArs: usdArsField.nullable(),
  ownRateSetAt: timestampField.nullable(),
});
export type Preferences = InferType<typeof preferencesSchema>;

export const preferencesDefinition = {
  schema: preferencesSchema,
  defaults: {
    defaultCurrency: 'ARS',
    theme: 'system',
    language: 'system',
    timeZone: DEFAULT_TIME_ZONE,
    calendarLinked: false,
    ownUsdArs: null,
    ownRateSetAt: null,
  },
  serverOwnedFields: ['calendarLinked'],
} satisfies EntityDefinition<Preferences>;
