/** Gives a function that runs tasks one after another. A failed task doesn't hold up the next. */
export function createTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const turn = last.then(task, task);
    last = turn;
    return turn;
  };
}

const TWO_FRAMES_MS = 34;

/** Lets the screen show a change before the work that follows from it takes the thread. */
export const afterPaint = () => new Promise<void>(resolve => setTimeout(resolve, TWO_FRAMES_MS));
