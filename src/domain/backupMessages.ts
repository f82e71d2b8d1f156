import { BACKUP_LIMITS, type BackupProgress, type BackupRefusal } from "./backup";
import { formatDate, formatDay } from "./dates";
import type { Timestamp } from "./records";
import { cleanSingleLineText, formatCount } from "./text";

export interface BackupContents {
  plantCount: number;
  photoCount: number;
  /** An estimate of the file's size. */
  byteCount: number;
  /** The photos of checks that are dated after the last backup. */
  newerPhotoCount: number;
}

/** The characters that are shown from each end of a long path. */
const PATH_END_LENGTH = 20;

/** Rounds up, in the decimal units that the phone's storage settings use. */
export function formatByteCount(byteCount: number): string {
  const megabytes = Math.ceil(byteCount / 1e6);
  if (megabytes >= 1000) return `${(Math.ceil(megabytes / 100) / 10).toLocaleString()} GB`;
  return byteCount > 999e3 ? `${megabytes} MB` : `${Math.ceil(byteCount / 1e3)} kB`;
}

export function formatBackupContents(contents: BackupContents): string {
  const { plantCount, photoCount, byteCount } = contents;
  if (plantCount === 0) return "Nothing to back up yet";
  const size = `about ${formatByteCount(byteCount)}`;
  if (photoCount === 0) return `Your journal, ${size}`;
  return `Your journal and ${photoCount > 1 ? "all " : ""}${formatCount(photoCount, "photo")}, ${size}`;
}

/** Says "made" and never "saved", because a share sheet does not tell whether the file was kept. */
export function formatLastBackup(
  time: Timestamp | null,
  newerPhotoCount: number,
  today: Timestamp,
): string {
  if (time === null) return "You haven't made one on this phone.";
  const day = formatDay(time, today);
  const sentence = `Last made ${day === formatDate(time, today) ? `on ${day}` : day}.`;
  if (newerPhotoCount === 0) return sentence;
  const verb = newerPhotoCount === 1 ? "is" : "are";
  return `${sentence} ${formatCount(newerPhotoCount, "photo")} ${verb} newer.`;
}

export function formatMadeBackup(missingPhotoCount: number): { title: string; message: string } {
  const advice = "Trefoil can't see where it went, so check that you have a copy off this phone.";
  const omission = `It lacks ${formatCount(missingPhotoCount, "photo")} that this phone no longer has.`;
  return {
    title: "The file is made",
    message: missingPhotoCount > 0 ? `${advice} ${omission}` : advice,
  };
}

const PHASE_LABELS: Record<BackupProgress["phase"], string> = {
  pack: "Packing",
  unpack: "Unpacking",
  add: "Adding",
};

export function formatBackupProgress(progress: BackupProgress): string {
  const { phase, completedCount, totalCount } = progress;
  if (totalCount === 0) return `${PHASE_LABELS[phase]} the journal`;
  return `${PHASE_LABELS[phase]} ${completedCount.toLocaleString()} of ${formatCount(totalCount, "photo")}`;
}

const LIMIT_DESCRIPTIONS: Record<keyof typeof BACKUP_LIMITS, string> = {
  totalByteCount: `${formatByteCount(BACKUP_LIMITS.totalByteCount)} in all`,
  journalByteCount: `${formatByteCount(BACKUP_LIMITS.journalByteCount)} of plants, checks and notes`,
  photoByteCount: `${formatByteCount(BACKUP_LIMITS.photoByteCount)} for one photo`,
  photoCount: formatCount(BACKUP_LIMITS.photoCount, "photo"),
};

function shortenPath(path: string): string {
  const characters = Array.from(cleanSingleLineText(path));
  const omittedCount = characters.length - 2 * PATH_END_LENGTH;
  if (omittedCount > 0) characters.splice(PATH_END_LENGTH, omittedCount, "…");
  return characters.join("");
}

export function formatBackupRefusal(refusal: BackupRefusal): { title: string; message: string } {
  switch (refusal.type) {
    case "lowStorage":
      return {
        title: "Not enough storage",
        message: `Free up ${formatByteCount(refusal.missingByteCount)} on this phone and try again.`,
      };
    case "invalidArchive":
      return {
        title: "This file won't open",
        message: "It was cut short, or it isn't a ZIP file. Download or copy it again.",
      };
    case "damagedArchive":
      return {
        title: "This file is damaged",
        message: "Part of it can't be read. Download or copy it again, or choose another backup.",
      };
    case "foreignArchive":
      return {
        title: "This isn't a Trefoil backup",
        message: "There's no Trefoil journal in it. Look for a file named “Trefoil backup”.",
      };
    case "encryptedArchive":
      return {
        title: "This file has a password",
        message: "Unzip it, zip it again without a password, and choose that file.",
      };
    case "newerFormat":
      return {
        title: "A newer Trefoil made this backup",
        message: "Update the app, then open the file again.",
      };
    case "unexpectedPath":
      return {
        title: "This backup has a stray file",
        message: `“${shortenPath(refusal.path)}” is outside its photos folder. Choose the backup as Trefoil made it.`,
      };
    case "limitExceeded":
      return {
        title: "This backup is too large",
        message: `A backup file can hold up to ${LIMIT_DESCRIPTIONS[refusal.limit]}.`,
      };
  }
}
