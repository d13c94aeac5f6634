import type {Dictionary} from '../../../shared/i18n';
import {MAX_PHOTO_MB} from '../list/importPhoto';
import type {ImportItem} from '../list/item';

/** Why a file could not be read, in the user's words. */
export function causeOf(failure: NonNullable<ImportItem['failure']>, {common, review}: Dictionary) {
  if (typeof failure !== 'string') return common.cause(failure);
  return failure === 'tooLarge' ? review.tooLarge(MAX_PHOTO_MB) : review[failure];
}
