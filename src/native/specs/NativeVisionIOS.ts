import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** In fractions of the band, from its lower left corner. */
export type Box = {x: number; y: number; width: number; height: number};

type Line = {text: string; box: Box};

/** `value` is empty for a code that holds bytes, and `gs1` is always false on iOS 16. */
type Code = {value: string; symbology: string; gs1: boolean; box: Box};

/** Each reads one band across the upright image: `height` pixels, from `top` down. */
export interface Spec extends TurboModule {
  readLines(uri: string, top: number, height: number): Promise<Line[]>;
  readBarcodes(uri: string, top: number, height: number): Promise<Code[]>;
}

export default TurboModuleRegistry.get<Spec>('VisionIOS');
