import type {PickedImage} from './photos';

/**
 * - `partial`: only the photos that the user chose. They change the choice in the system's settings.
 * - `denied`: refused, or not asked yet, which Android doesn't tell apart.
 * - `unavailable`: the user can't grant it, as in a build without the permission. Don't offer it.
 */
export type LibraryAccess = 'full' | 'partial' | 'denied' | 'unavailable';

export const canReadLibrary = (access: LibraryAccess) => access === 'full' || access === 'partial';

export interface LibraryPhoto {
  /** The same at every launch, and short enough to store by the ten thousand. */
  id: string;
  /** How the phone finds the picture. */
  handle: string;
}

/**
 * All the pictures on the phone.
 *
 * No date or position tells which are new: a picture saved today may stand among last year's, and
 * wider access uncovers old ones. So remember the ids that were looked at, list every page, and
 * look at the rest. That resumes a stopped search too. With full access, forget the ids that are no
 * longer listed.
 */
export interface PhotoLibrary {
  /** Never prompts. */
  access(): Promise<LibraryAccess>;
  /** Prompts if the system still allows it. */
  requestAccess(): Promise<LibraryAccess>;
  /**
   * Newest first. It opens no picture and never prompts, and 500 make a cheap page. A short page is
   * the last, and without access it is empty. If the library changes between two pages, a photo may
   * come twice, or not until the next listing.
   */
  page(offset: number, limit: number): Promise<LibraryPhoto[]>;
  /**
   * A temporary, upright JPEG whose short edge is at most `shortEdge`, so that a long screenshot
   * stays legible. The recognizer and `photos.store` take it, and `photos.release` drops it.
   * Resolves to null for a picture that is deleted, damaged or only in iCloud: nothing is
   * downloaded. Rejects when the disk is full.
   */
  copy(photo: LibraryPhoto, shortEdge: number): Promise<PickedImage | null>;
}
