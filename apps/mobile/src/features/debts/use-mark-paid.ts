import type { Debt } from '@libreta/domain';
import { useRef } from 'react';
import { useAccount } from '../../state';
import { runAction } from '../../ui';
import { markDebtPaid } from './debt-actions';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** For the rows of one list. It ignores the second tap of a double tap, which would pay the debt that has moved up. */
export function useMarkPaid(): (debt: Debt) => void {
  const account = useAccount();
  const lastPressMsRef = useRef(0);
  return (debt) => {
    if (Math.abs(Date.now() - lastPressMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressMsRef.current = Date.now();
    runAction(() => markDebtPaid(account, debt));
  };
}
