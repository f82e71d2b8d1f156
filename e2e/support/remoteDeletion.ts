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
  );
  return async () => {
    const request = await upload;
    const record: unknown = request.postDataJSON();
    const deletedAt = new Date().toISOString();
    await page.request.fetch(request, {
      data: Object.assign({}, record, { updatedAt: deletedAt, deletedAt }),
    });
    await page.context().setOffline(true);
    await page.context().setOffline(false);
  };
}
