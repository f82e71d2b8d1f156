import type { Page } from "@playwright/test";

/**
 * Call it before `launchApp`. Returns a function that deletes the first uploaded record of
 * `collection` on the server, as another phone would, and makes the app sync.
 */
export function prepareRemoteDeletion(
  page: Page,
  collection: "plants" | "checks",
): () => Promise<void> {
  const upload = page.waitForRequest(
    (request) => request.method() === "PUT" && request.url().includes(`/${collection}/`),
    // The wait spans the launch, which has a limit of its own.
    { timeout: 0 },
  );
  return async () => {
    const request = await upload;
    const record: unknown = request.postDataJSON();
    const deletedAt = new Date().toISOString();
    // The upload's `baseUpdatedAt` predates the stored row, so the server would ignore the write.
    const changes = { updatedAt: deletedAt, deletedAt, baseUpdatedAt: undefined };
    await page.request.fetch(request, { data: Object.assign({}, record, changes) });
    await page.context().setOffline(true);
    await page.context().setOffline(false);
  };
}
