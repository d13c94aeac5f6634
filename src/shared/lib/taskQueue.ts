import {weakMapMemoize} from '@reduxjs/toolkit';

/** Gives a function that runs tasks one after another. A failed task doesn't hold up the next. */
export function createTaskQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}

/** Gives each owner, such as a store, a queue of its own. */
export const createTaskQueues = () =>
  weakMapMemoize<(owner: object) => ReturnType<typeof createTaskQueue>>(createTaskQueue);
