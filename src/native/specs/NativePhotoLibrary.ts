import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** A `LibraryAccess`. */
  getAccess(): Promise<string>;
  /** Resolves once the user has answered. */
  requestAccess(): Promise<void>;
  /** Handles, newest first: MediaStore's row ids, or PhotoKit's local identifiers. */
  getPage(offset: number, limit: number): Promise<string[]>;
  /** As PhotoCodec's, scaled down to `shortEdge`. Rejects for a picture that isn't on the phone. */
  writeJpeg(handle: string, path: string, shortEdge: number, quality: number): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PhotoLibrary');
