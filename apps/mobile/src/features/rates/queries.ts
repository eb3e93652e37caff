import { localValues, preferences } from '../../database';
import { defineQuery, defineUnsharedQuery } from '../../state';
import { readRates } from './stored-rates';

/** Invalidated as time passes, because a rate turns stale without any write. */
export const RATE_AGE_TAG = 'rateAge';

export const useRates = defineQuery('rates', [localValues, preferences, RATE_AGE_TAG], (account) => readRates(account));

export const useEditedRates = defineUnsharedQuery('editedRates', [], (account) => readRates(account));
