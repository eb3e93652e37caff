/** A long computation that yields wherever its caller may pause it. */
export type IncrementalTask<Result> = Generator<void, Result, void>;

const ITEMS_PER_STEP = 200;

export function* visitIncrementally<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): IncrementalTask<void> {
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_PER_STEP === 0) yield;
    visitItem(items[index] as Item, index);
  }
}

export function runToCompletion<Result>(task: IncrementalTask<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}
