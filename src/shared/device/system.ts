import type {ComponentType, Ref} from 'react';
import type {TextInput, TextInputProps, TextProps} from 'react-native';

export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
  /** An IANA name, such as Asia/Seoul. */
  timeZone(): string;
  /** Fires as each minute begins. */
  onTick(listener: () => void): Unsubscribe;
}

/** The text size chosen in the phone's settings, and the views that draw text at that size. */
export interface TextSize {
  /** 1 is the standard size. */
  scale: number;
  Text: ComponentType<TextProps>;
  TextInput: ComponentType<TextInputProps & {ref?: Ref<TextInput>}>;
}

export interface System {
  appVersion: string;
  /** BCP 47 tags, most preferred first. */
  languages(): string[];
  /** The same object until the size changes. */
  textSize(): TextSize;
  onTextSizeChange(listener: () => void): Unsubscribe;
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
