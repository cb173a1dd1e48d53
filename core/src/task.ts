const DEFAULT_BATCH_SIZE = 100;

/** Work that yields its completed fraction, from 0 to 1, wherever the caller may pause it. */
export type Task<Result> = Generator<number, Result, void>;

/** Runs a task to its result, without a pause or in time slices. */
export type TaskRunner = <Result>(
  task: Task<Result>,
) => Result | Promise<Result>;

export function completeTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** Runs `task` as the part of a larger task from `startFraction` to `endFraction`. */
export function* runSubtask<Result>(
  task: Task<Result>,
  startFraction: number,
  endFraction: number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield startFraction + step.value * (endFraction - startFraction);
    step = task.next();
  }
  return step.value;
}

/** Calls `visitItem` for each item in order, yielding between batches. */
export function* visitInBatches<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
  batchSize = DEFAULT_BATCH_SIZE,
): Task<void> {
  for (let index = 0; index < items.length; index += batchSize) {
    yield index / items.length;
    items.slice(index, index + batchSize).forEach(visitItem);
  }
}

export function* mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  batchSize = DEFAULT_BATCH_SIZE,
): Task<Result[]> {
  const results: Result[] = [];
  yield* visitInBatches(items, item => results.push(mapItem(item)), batchSize);
  return results;
}
