import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** The size in pixels once upright. */
  measure(uri: string): Promise<{width: number; height: number}>;
  /** Draws the image upright on white and writes the pixels alone, with none of its metadata. */
  writeJpeg(
    uri: string,
    path: string,
    width: number,
    height: number,
    quality: number,
  ): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PhotoCodec');
