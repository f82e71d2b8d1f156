import { ApiError } from "@/services/api/apiError";
import { readCheckpoint } from "@/services/sync/checkpoint";

import type { TestPhone } from "./testPhone";
import { createDeferred } from "../deferred";

/** Enters `code`, and resolves once the download's first request hangs. Only an abort ends it. */
export function startStalledRestore(phone: TestPhone, code: string): Promise<void> {
  const stall = createDeferred<void>();
  phone.network.intercept("GET /sync/changes", async (forwardRequest, { signal }) => {
    if (!(await phone.database.read(readCheckpoint))?.isRestoring) return forwardRequest();
    phone.network.clearInterceptors();
    stall.resolve();
    await new Promise((resolve) => signal?.addEventListener("abort", resolve));
    throw new ApiError("request was aborted");
  });
  void phone.restore.restoreJournal(code);
  return stall.promise;
}
