import { useEffect, useState } from 'react';
import { browserPage } from '../../platform/browser-page';
import { useExclusiveRunner } from '../../ui';
import type { ProgressListener } from './event-loop';

export interface Operation<Name extends string = string> {
  /** The name of the operation in progress. */
  runningName: Name | null;
  /** Null until the running operation reports progress. */
  progress: number | null;
  error: unknown;
  /** It does nothing while another operation runs. */
  startOperation: (name: Name, work: (onProgress: ProgressListener) => Promise<unknown>) => void;
}

/** Tracks a screen's long operations, of which one runs at a time. */
export function useOperation<Name extends string>(): Operation<Name> {
  const [runningName, setRunningName] = useState<Name | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<unknown>(null);
  const runExclusively = useExclusiveRunner();
  const hasProgress = progress !== null;
  useEffect(() => (hasProgress ? browserPage?.guardUnload() : undefined), [hasProgress]);

  return {
    runningName,
    progress,
    error,
    startOperation: (name, work) =>
      void runExclusively(async () => {
        setRunningName(name);
        setError(null);
        await work((fraction) => setProgress(Math.floor(fraction * 100) / 100)).catch(setError);
        setRunningName(null);
        setProgress(null);
      }),
  };
}
