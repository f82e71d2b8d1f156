import { QueryObserver } from "@tanstack/react-query";

import { createFakePlatform } from "@test/fakes/fakePlatform";

import { invalidateJournal, JOURNAL_KEY } from "./journalQueries";
import { createQueryClient } from "./queryClient";

test("a change during a query's first read is not missed", async () => {
  const queryClient = createQueryClient(createFakePlatform());
  let syncStatus = "pending";
  const observer = new QueryObserver(queryClient, {
    queryKey: [JOURNAL_KEY],
    queryFn: async () => syncStatus,
  });
  observer.subscribe(() => {});

  syncStatus = "synced";
  await invalidateJournal(queryClient);

  expect(observer.getCurrentResult().data).toBe("synced");
});
