import { millisecondsInDay, millisecondsInSecond } from "date-fns/constants";

import type { FailureCause } from "@/domain/syncSummary";

export const MAX_RETRY_AFTER_MS = millisecondsInDay;
const DEFAULT_RETRY_AFTER_SECONDS = 60;

export class ApiError extends Error {
  /** `status` is null if there was no response, or one that did not come from the API. */
  constructor(
    message: string,
    readonly status: number | null = null,
    private readonly retryAfterHeader?: string,
  ) {
    super(message);
  }

  get failureCause(): FailureCause {
    if (this.status === null) return "unreachable";
    return this.status >= 500 || this.status === 401 || this.status === 429
      ? "serverError"
      : "rejected";
  }

  /** The wait that a 429 response asks for; null for any other error. */
  get retryAfterMs(): number | null {
    if (this.status !== 429) return null;
    const seconds = Number(this.retryAfterHeader);
    const delayMs = (seconds > 0 ? seconds : DEFAULT_RETRY_AFTER_SECONDS) * millisecondsInSecond;
    return Math.min(delayMs, MAX_RETRY_AFTER_MS);
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** Returns the `ApiError` that `request` rejects with, or null. Other errors propagate. */
export async function catchApiError(request: Promise<unknown>): Promise<ApiError | null> {
  try {
    await request;
    return null;
  } catch (error) {
    if (error instanceof ApiError) return error;
    throw error;
  }
}
