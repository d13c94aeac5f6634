export interface Clipboard {
  copy(text: string): Promise<void>;
  /** Empty when it holds no text, or the user refuses. iOS asks each time, so read only on a tap. */
  read(): Promise<string>;
}
