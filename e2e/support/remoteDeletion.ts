import type { Page } from "@playwright/test";

type Collection = "plants" | "checks";

/**
 * Call it before `launchApp`. Returns a function that changes the first uploaded record of
 * `collection` on the server, as another phone would, and makes the app sync.
 */
export function prepareRemoteChange(
  page: Page,
  collection: Collection,
  getFields: (time: string) => object,
): () => Promise<void> {
  const upload = page.waitForRequest(
    (request) => request.method() === "PUT" && request.url().includes(`/${collection}/`),
    // The wait spans the launch, which has a limit of its own.
    { timeout: 0 },
  );
  return async () => {
    const request = await upload;
    const record: unknown = request.postDataJSON();
    const updatedAt = new Date().toISOString();
    // The upload's `baseUpdatedAt` predates the stored row, so the server would ignore the write.
    const changes = { ...getFields(updatedAt), updatedAt, baseUpdatedAt: undefined };
    await page.request.fetch(request, { data: Object.assign({}, record, changes) });
    await page.context().setOffline(true);
    await page.context().setOffline(false);
  };
}

export function prepareRemoteDeletion(page: Page, collection: Collection): () => Promise<void> {
  return prepareRemoteChange(page, collection, (deletedAt) => ({ deletedAt }));
}
