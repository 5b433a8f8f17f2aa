import { PHOTO_KINDS, type PhotoKind } from './enumerations';
import type { Photo } from './records';

/** Returns the kinds that `photos` lack, in the order in which a repair produces them. */
export function listMissingPhotoKinds(photos: Pick<Photo, 'kind'>[]): PhotoKind[] {
  return PHOTO_KINDS.filter((kind) => !photos.some((photo) => photo.kind === kind));
}
