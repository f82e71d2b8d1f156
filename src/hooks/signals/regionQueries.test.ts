import { QueryClient, QueryObserver } from "@tanstack/react-query";

import { refetchSnapshot } from "./regionQueries";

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
