import {
  formatBackupContents,
  formatBackupRefusal,
  formatByteCount,
  formatLastBackup,
} from "./backupMessages";

const TODAY = new Date(2027, 5, 20, 12).getTime();

test.each([
  [400, "1 kB"],
  [999_001, "1 MB"],
  [95_200_000, "96 MB"],
  [999_000_001, "1 GB"],
  [1_210_000_000, "1.3 GB"],
])("%d bytes round up to %s", (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

test.each([
  [0, 0, "Nothing to back up yet"],
  [1, 0, "Your journal, about 96 MB"],
  [1, 1, "Your journal and 1 photo, about 96 MB"],
  [1, 412, "Your journal and all 412 photos, about 96 MB"],
])("%d plants and %d photos read as %s", (plantCount, photoCount, expected) => {
  const contents = { plantCount, photoCount, byteCount: 96e6, newerPhotoCount: 0 };

  expect(formatBackupContents(contents)).toBe(expected);
});

test.each([
  [null, 0, "You haven't made one on this phone."],
  [TODAY, 0, "Last made today."],
  [TODAY, 1, "Last made today. 1 photo is newer."],
  [new Date(2027, 4, 2).getTime(), 37, "Last made on May 2. 37 photos are newer."],
])("a last backup at %s with %d newer photos reads as %s", (time, photoCount, expected) => {
  expect(formatLastBackup(time, photoCount, TODAY)).toBe(expected);
});

test("a refusal for size states the limit", () => {
  expect(formatBackupRefusal({ type: "limitExceeded", limit: "photoCount" }).message).toBe(
    "A backup file can hold up to 100,000 photos.",
  );
});

test("a long path is shown by its two ends", () => {
  const { message } = formatBackupRefusal({ type: "unexpectedPath", path: "a/".repeat(999) + "b" });

  expect(message).toMatch(/^“(a\/){10}….{19}b”/);
});
