import { formatUnfinishedRestore } from "./restoreMessages";

const NO_RECORDS = { plant: 0, check: 0, careNote: 0 };

test("a running download does not claim that nothing has arrived", () => {
  expect(formatUnfinishedRestore(NO_RECORDS, null).message).toBe("This can take a moment.");
});

test("a download that stopped before its first page says that nothing has arrived", () => {
  expect(formatUnfinishedRestore(NO_RECORDS, "offline").message).toBe(
    "Nothing has arrived yet. You're offline. It picks up where it stopped.",
  );
});
