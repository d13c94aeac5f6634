const TWO_FRAMES_MS = 34;

/** Lets the screen show a change before the work that follows from it takes the thread. */
export const afterPaint = () => new Promise<void>(resolve => setTimeout(resolve, TWO_FRAMES_MS));
