import type { Currency } from '@libreta/domain';
import type { ReactNode } from 'react';
import { AmountText } from '../../ui';

export function getOwnNetKey(netMinor: number): 'youAreOwed' | 'youOwe' | 'settledUp' {
  return netMinor > 0 ? 'youAreOwed' : netMinor < 0 ? 'youOwe' : 'settledUp';
}

export function NetAmount({ netMinor, currency }: { netMinor: number; currency: Currency }): ReactNode {
  return (
    <AmountText hasPlusSign amountMinor={netMinor} currency={currency} color={netMinor > 0 ? 'success' : undefined} />
  );
}
