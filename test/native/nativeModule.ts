export type Emit = (event: string, payload?: unknown) => void;

export const eventSource = {addListener() {}, removeListeners() {}};

/** What a rejected native promise becomes in JavaScript. */
export const nativeError = (code: string, message: string) =>
  Object.assign(new Error(message), {code});
