import { formatSyncProgress, formatSyncSummary } from "./syncMessages";

const EMPTY_SUMMARY = { pendingCheckCount: 0, otherPendingCount: 0, failureCount: 0, failures: [] };

test.each([
  [{}, { title: "No changes waiting" }],
  [{ pendingCheckCount: 1 }, { title: "1 check pending" }],
  [
    { pendingCheckCount: 3, otherPendingCount: 2 },
    { title: "3 checks pending", detail: "2 other changes waiting" },
  ],
  [{ otherPendingCount: 2, failureCount: 1 }, { title: "2 changes waiting" }],
  [{ failureCount: 1 }, { title: "1 change failed" }],
])("a summary with %j reads %j", (counts, expectedText) => {
  expect(formatSyncSummary({ ...EMPTY_SUMMARY, ...counts })).toEqual(expectedText);
});

test("upload progress names the total", () => {
  expect(formatSyncProgress({ phase: "upload", completedCount: 500, totalCount: 720 })).toBe(
    "Sent 500 of 720 changes",
  );
});

test("download progress has a count only", () => {
  expect(formatSyncProgress({ phase: "download", completedCount: 500 })).toBe(
    "Received 500 records so far",
  );
});
