export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    // The previous task's failure belongs to its own caller.
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
