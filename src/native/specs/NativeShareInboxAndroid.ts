import {TurboModuleRegistry, type TurboModule} from 'react-native';

export type SharedFile = {
  uri: string;
  name: string | null;
  bytes: number;
  /** Why it couldn't be copied. */
  error: string | null;
};

export type ReceivedShare = {files: SharedFile[]; leftOut: number; text: string};

export interface Spec extends TurboModule {
  /** Waits for the copies under way, then hands over every share and forgets it. */
  takeAll(): Promise<ReceivedShare[]>;
}

export default TurboModuleRegistry.get<Spec>('ShareInboxAndroid');
