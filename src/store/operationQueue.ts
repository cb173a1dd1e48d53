type EnqueueOperation = <Result>(
  operation: () => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs operations one at a time, in call order. A rejection blocks no later operation. */
export function createOperationQueue(): EnqueueOperation {
  let tail: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = tail.then(operation);
    tail = result.catch(() => undefined);
    return result;
  };
}
