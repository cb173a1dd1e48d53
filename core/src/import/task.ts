const BATCH_SIZE = 100;

/** Work that yields its completed fraction, from 0 to 1, wherever the caller may pause it. */
export type Task<Result> = Generator<number, Result, void>;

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
): Task<void> {
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    yield index / items.length;
    items.slice(index, index + BATCH_SIZE).forEach(visitItem);
  }
}
