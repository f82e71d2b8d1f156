import { QueryClient, QueryObserver } from "@tanstack/react-query";

import { ApiError } from "@/services/api/apiError";

import { calculateRefetchDelay, refetchSnapshot } from "./regionQueries";

test("changes during a request cause one more request after it", async () => {
  const queryClient = new QueryClient();
  let requestCount = 0;
  const observer = new QueryObserver(queryClient, {
    queryKey: ["signals", "regions", "u4pr"],
    queryFn: async () => (requestCount += 1),
  });
  const unsubscribe = observer.subscribe(() => {});

  await Promise.all([refetchSnapshot(queryClient, "u4pr"), refetchSnapshot(queryClient, "u4pr")]);

  expect(observer.getCurrentResult().data).toBe(2);
  unsubscribe();
});

test.each([
  [1, 2000],
  [2, 4000],
  [9, 60_000],
])("failure %i is retried after %i ms", (errorUpdateCount, expectedDelayMs) => {
  const error = new ApiError("response status is 503", 503);

  expect(calculateRefetchDelay({ data: undefined, error, errorUpdateCount })).toBe(expectedDelayMs);
});

test("a 429 is retried when its Retry-After header says", () => {
  const error = new ApiError("response status is 429", 429, { retryAfter: "90" });

  expect(calculateRefetchDelay({ data: undefined, error, errorUpdateCount: 1 })).toBe(90_000);
});

test("after a response, the next request waits for UTC midnight", () => {
  const fetchedAt = Date.parse("2027-06-12T23:59:00Z");
  const data = {
    geohashPrefix: "u4pr",
    fetchedAt,
    groups: [],
    isCached: true,
    earlierErrorCount: 4,
  };

  expect(calculateRefetchDelay({ data, error: null, errorUpdateCount: 4 })).toBe(60_000);
});
