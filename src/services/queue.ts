/** Runs a task once all earlier ones are over. A task must not itself wait for the queue. */
export type Queue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createQueue(): Queue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    // A failure belongs to the task's caller, and never to those waiting behind it.
    tail = result.catch(() => undefined);
    return result;
  };
}
