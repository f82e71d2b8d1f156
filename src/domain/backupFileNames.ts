import { PHOTO_DIRECTORY, type BackupJournal, type BackupPhoto } from "./backup";
import { getFileName, isCapturePath, toCapturePath } from "./draftPhotos";
import { formatIsoDate } from "./localTime";
import type { Timestamp } from "./records";

const MAX_SLUG_LENGTH = 30;

export function formatBackupFileName(time: Timestamp): string {
  return `Trefoil backup ${formatIsoDate(time)}.zip`;
}

/** ASCII only, because Finder and Explorer encode other characters differently when they zip. */
function formatSlug(name: string): string {
  const words = name
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .match(/[a-z\d]+/g);
  return words?.join("_").slice(0, MAX_SLUG_LENGTH) ?? "plant";
}

/** Keeps the mark of a photo that awaits compression, so that the next launch finishes the work. */
export function renamePhoto(path: string, fileName: string): string {
  return isCapturePath(getFileName(path)) ? toCapturePath(fileName) : fileName;
}

/** Returns a function that names a photo's entry, so that a file browser sorts by plant and day. */
export function createEntryNamer(journal: BackupJournal): (photo: BackupPhoto) => string {
  const prefixesById = new Map(journal.plants.map(({ id, name }) => [id, formatSlug(name)]));
  for (const { id, plantId, checkedAt } of journal.checks) {
    prefixesById.set(id, `${prefixesById.get(plantId)}_${formatIsoDate(checkedAt)}`);
  }
  return ({ recordId, leafIndex, path }) => {
    const subject = leafIndex === null ? "cover" : `leaf${leafIndex}`;
    const fileName = `${prefixesById.get(recordId)}_${recordId}_${subject}.jpg`;
    return `${PHOTO_DIRECTORY}/${renamePhoto(path, fileName)}`;
  };
}
