import { MutationObserver } from "@tanstack/react-query";

import { createFakePlatform, type FakePlatform } from "@test/fakes/fakePlatform";

import { createQueryClient } from "./queryClient";
import { useToastStore } from "../ui/toast";

const error = new TypeError("x is undefined");

async function runFailingMutation(platform: FakePlatform): Promise<void> {
  const observer = new MutationObserver(createQueryClient(platform), {
    mutationKey: ["savePlant", "Basil"],
    mutationFn: () => Promise.reject(error),
    meta: { failureMessage: "Couldn't save the plant." },
  });
  await expect(observer.mutate()).rejects.toBe(error);
}

test("a failed query is reported without the variable part of its key", async () => {
  const platform = createFakePlatform();
  await createQueryClient(platform).prefetchQuery({
    queryKey: ["signals", "u4pr"],
    queryFn: () => Promise.reject(error),
  });

  expect(platform.reportedErrors).toEqual([{ operation: "signals query", error }]);
});

test("a failed mutation is reported without the variable part of its key", async () => {
  const platform = createFakePlatform();
  await runFailingMutation(platform);

  expect(platform.reportedErrors).toEqual([{ operation: "savePlant", error }]);
});

test.each([
  [false, "Couldn't save the plant. Try again."],
  [true, "Couldn't save the plant. Free up some storage and try again."],
])("with isStorageFull %s, a failed mutation shows: %s", async (isFull, expected) => {
  const platform = createFakePlatform();
  platform.photoFiles.isStorageFull = () => isFull;
  await runFailingMutation(platform);

  expect(useToastStore.getState().toast).toEqual({ type: "error", message: expected });
});
