import type {ComponentType, Ref} from 'react';
import type {ScannedBarcode} from './recognizer';

export interface Size {
  width: number;
  height: number;
}

/** A temporary file from outside the app. It may turn out not to be an image. */
export interface PickedImage {
  uri: string;
  bytes?: number;
  /** The original's name, for showing only. Camera photos and library copies have none. */
  name?: string;
  /**
   * Why there is no file at `uri`: iCloud didn't deliver it, there was no room to copy it, or its
   * sender wouldn't give it. Only choosing or sharing it again can help.
   */
  missing?: 'notDownloaded' | 'storageFull' | 'unreadable';
}

/** The most that Android's picker takes. */
export const MAX_PHOTOS_AT_ONCE = 100;

export interface Gallery {
  /** Resolves to no images when the user cancels. Older Android pickers ignore the limit. */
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
  /**
   * A hash of a stored photo. One file stored twice at one size has one fingerprint, whatever its
   * name. A copy that was compressed again, as the photo library's is, has another.
   */
  fingerprint(name: string): Promise<string>;
  /** Drops the temporary file. */
  release(image: PickedImage): Promise<void>;
  uriOf(name: string): string;
  list(): Promise<string[]>;
  /** Resolves when the photo is already gone. */
  remove(name: string): Promise<void>;
}
