import { splitIntoChunks } from '@libreta/domain';
import type { IncrementalTask } from '@libreta/domain/import';

const TIME_SLICE_MS = 16;
const RECORDS_PER_CHUNK = 1_000;

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (progress: number) => void;

/** Lets pending input and rendering run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    // A browser delays the timers of a background tab by a second or more, and never its messages.
    if (typeof document === 'undefined') return void setTimeout(resolve);
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve();
    port2.postMessage(null);
  });
}

/** Runs `task` about a frame at a time. It rejects at the first pause after `signal` aborts. */
export async function runInTimeSlices<Result>(task: IncrementalTask<Result>, signal?: AbortSignal): Promise<Result> {
  let sliceStartMs = performance.now();
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) continue;
    await yieldToEventLoop();
    if (signal?.aborted) throw new Error('signal was aborted');
    sliceStartMs = performance.now();
  }
}

export async function processInChunks<Item>(
  items: readonly Item[],
  processChunk: (chunk: Item[]) => Promise<unknown>,
  { onProgress, chunkSize = RECORDS_PER_CHUNK }: { onProgress?: ProgressListener; chunkSize?: number } = {},
): Promise<void> {
  const chunks = splitIntoChunks(items, chunkSize);
  for (const [index, chunk] of chunks.entries()) {
    await processChunk(chunk);
    onProgress?.((index + 1) / chunks.length);
    await yieldToEventLoop();
  }
}
