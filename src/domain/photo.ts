import { updateDefect } from './defect';
import { applyChanges, mapRows, removeRow } from './rows';
import type { Sheet } from './sheet';
import type { Timestamp } from './time';

export interface Photo {
  id: string;
  /** Relative to the documents directory. */
  fileUri: string;
  caption: string;
  takenAt: Timestamp;
  width: number;
  height: number;
}

/** Appends `photo`, and links it to the defect with `defectId` if one is given. */
export function addPhoto(sheet: Sheet, photo: Photo, defectId: string | null): Sheet {
  const edited = { ...sheet, photos: [...sheet.photos, photo] };
  return defectId === null ? edited : updateDefect(edited, defectId, { photoId: photo.id });
}

/** Removes a photo and the links to it. */
export function deletePhoto(sheet: Sheet, photoId: string): Sheet {
  const defects = mapRows(sheet.defects, (defect) =>
    defect.photoId === photoId ? { ...defect, photoId: null } : defect,
  );
  return applyChanges(sheet, { photos: removeRow(sheet.photos, photoId), defects });
}
