export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
  /** An IANA name, such as Asia/Seoul. */
  timeZone(): string;
  /** Fires as each minute begins. */
  onTick(listener: () => void): Unsubscribe;
}

export interface System {
  appVersion: string;
  /** BCP 47 tags, most preferred first. */
  languages(): string[];
  onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe;
  /** Android's Back. Only the newest listener is called, in place of navigation. */
  onBack(listener: () => void): Unsubscribe;
  /** Whether the system will stop the app, and drop its reminders, after months unopened. */
  hibernatesWhenUnused(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface Haptics {
  tick(): void;
}
