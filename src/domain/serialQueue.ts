/** Starts `operation` once all earlier ones have settled, and returns its result. */
export type EnqueueOperation = <Result>(operation: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): EnqueueOperation {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return function enqueueOperation(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
