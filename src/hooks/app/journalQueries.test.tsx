import {
  QueryClientProvider,
  QueryObserver,
  type QueryClient,
  type QueryKey,
} from "@tanstack/react-query";
import { renderHook, waitFor } from "@testing-library/react-native";

import { ServicesContext } from "@/contexts/ServicesContext";
import { createFakePlatform } from "@test/fakes/fakePlatform";
import { createPhone } from "@test/renderApp";

import {
  CARE_NOTES_KEY,
  CHECKS_KEY,
  GARDEN_KEY,
  invalidateJournal,
  invalidateResources,
  JOURNAL_KEY,
  JOURNAL_PAGES_KEY,
  usePublishBeforeClosing,
} from "./journalQueries";
import { createQueryClient } from "./queryClient";

/** Mounts a query that holds "old", and reads "new" when it is refetched. */
function mountQuery(queryClient: QueryClient, queryKey: QueryKey): void {
  const options = { queryKey, initialData: "old", queryFn: async () => "new" };
  new QueryObserver(queryClient, options).subscribe(() => {});
}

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

test("a change to care notes refetches only the queries that read them", async () => {
  const queryClient = createQueryClient(createFakePlatform());
  const queryKeys = [CARE_NOTES_KEY, GARDEN_KEY, CHECKS_KEY];
  for (const queryKey of queryKeys) mountQuery(queryClient, queryKey);

  invalidateResources(queryClient, "careNotes");

  await waitFor(() =>
    expect(queryKeys.map((key) => queryClient.getQueryData(key))).toEqual(["new", "new", "old"]),
  );
});

test("a mounted empty list is loading, not empty, until it has the saved record", async () => {
  const queryClient = createQueryClient(createFakePlatform());
  const storedNotes: string[] = [];
  const observer = new QueryObserver(queryClient, {
    queryKey: CARE_NOTES_KEY,
    queryFn: async () => [...storedNotes],
  });
  observer.subscribe(() => {});
  await observer.refetch();

  storedNotes.push("Watered");
  invalidateResources(queryClient, "careNotes");

  expect(observer.getCurrentResult().status).toBe("pending");
  await waitFor(() => expect(observer.getCurrentResult().data).toEqual(["Watered"]));
});

test("a screen that opens after a change finds no data from before it", () => {
  const queryClient = createQueryClient(createFakePlatform());
  queryClient.setQueryData([...CHECKS_KEY, "detail", "id"], "old");

  invalidateResources(queryClient, "checks");

  expect(queryClient.getQueryData([...CHECKS_KEY, "detail", "id"])).toBeUndefined();
});

test("a screen closes only once the revealed query holds the change", async () => {
  const { platform, services } = await createPhone();
  const queryClient = createQueryClient(platform);
  for (const queryKey of [JOURNAL_PAGES_KEY, GARDEN_KEY]) mountQuery(queryClient, queryKey);
  const { result } = renderHook(() => usePublishBeforeClosing(JOURNAL_PAGES_KEY), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });

  await result.current("checks");

  expect(queryClient.getQueryData(JOURNAL_PAGES_KEY)).toBe("new");
  expect(queryClient.getQueryData(GARDEN_KEY)).toBe("old");
});
