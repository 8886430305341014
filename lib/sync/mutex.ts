/** Runs `task` after every task passed before it has settled. */
type RunExclusive = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createMutex(): RunExclusive {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
