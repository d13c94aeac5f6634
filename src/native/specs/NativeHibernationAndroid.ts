import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  isEnabled(): Promise<boolean>;
}

export default TurboModuleRegistry.get<Spec>('HibernationAndroid');
