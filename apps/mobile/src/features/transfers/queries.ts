import { movements } from '../../database';
import { defineQuery } from '../../state';
import { readFundAmounts, type FundRequest } from './read-funds';

export const useFundAmounts = defineQuery('fundAmounts', [movements], ({ database }, request: FundRequest) =>
  readFundAmounts(database.reader, request),
);
