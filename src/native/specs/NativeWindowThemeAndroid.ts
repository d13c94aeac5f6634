import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  rememberChoice(choice: string): void;
  setSystemBars(overDarkPage: boolean): void;
}

export default TurboModuleRegistry.get<Spec>('WindowThemeAndroid');
