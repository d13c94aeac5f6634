import type {ComponentType, Ref} from 'react';
import type {ScannedBarcode} from './recognizer';

export interface Size {
  width: number;
  height: number;
}

/** A temporary file from the gallery or the camera. It may turn out not to be an image. */
export interface PickedImage {
  uri: string;
  bytes?: number;
}

export interface Gallery {
  /** Resolves to no images when the user cancels. */
  pick(limit: number): Promise<PickedImage[] | 'denied'>;
}

export interface Shutter {
  capture(): Promise<PickedImage>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  active: boolean;
  onReady(): void;
  onBarcodes(barcodes: ScannedBarcode[]): void;
  /** Also called when the device has no camera. */
  onError(error: Error): void;
}

export interface Camera {
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

/** The app's own photo folder. Photos go by name, since the sandbox's path changes on update. */
export interface PhotoFiles {
  /** The size in pixels once upright. Rejects when the file is not an image. */
  measure(image: PickedImage): Promise<Size>;
  /** Stores an upright copy without location data, and resolves to its name: `id` and a suffix. */
  store(image: PickedImage, size: Size, id: string): Promise<string>;
  /** Drops the picker's or camera's temporary file. */
  release(image: PickedImage): Promise<void>;
  uriOf(name: string): string;
  list(): Promise<string[]>;
  /** Resolves when the photo is already gone. */
  remove(name: string): Promise<void>;
}
