import type { Table } from '@libreta/domain/import';
import { useEffect, useState } from 'react';
import { useAccount } from '../../../state';
import { planImport, type ImportOptions, type ImportPlan } from './plan-import';

interface PlanState {
  /** The last completed plan. It stays on screen while the next one is computed. */
  plan?: ImportPlan;
  error?: unknown;
  /** Whether `plan` or `error` belongs to the current options. */
  isCurrent: boolean;
  progress: number;
}

export function useImportPlan(table: Table, options: ImportOptions): PlanState {
  const { reader } = useAccount().database;
  const [progress, setProgress] = useState(0);
  const [result, setResult] = useState<Pick<PlanState, 'plan' | 'error'> & { options?: ImportOptions }>({});
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const storeResult = (outcome: Pick<PlanState, 'plan' | 'error'>): void => {
      if (signal.aborted) return;
      setResult({ ...outcome, options });
      setProgress(0);
    };
    planImport(reader, table, options, { signal, onProgress: setProgress }).then(
      (plan) => storeResult({ plan }),
      (error: unknown) => storeResult({ error }),
    );
    return () => controller.abort();
  }, [reader, table, options]);
  return { plan: result.plan, error: result.error, isCurrent: result.options === options, progress };
}
