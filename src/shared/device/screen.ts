import type {Unsubscribe} from './system';

export type ColorScheme = 'light' | 'dark';
export type ThemeChoice = 'system' | ColorScheme;

export interface DeviceScreen {
  /** `false` gives back the brightness that the user had. */
  setFullBrightness(full: boolean): Promise<void>;
  setKeepAwake(awake: boolean): void;
  /** Meaningful only while the choice is System: an override hides the system's value. */
  systemScheme(): ColorScheme;
  onSystemSchemeChange(listener: () => void): Unsubscribe;
  /** Carries the choice to native pickers and sheets, and to the next launch. */
  setThemeChoice(choice: ThemeChoice): void;
  /** Makes the status and navigation bars legible over a page in this scheme. */
  setSystemBars(scheme: ColorScheme): void;
}
