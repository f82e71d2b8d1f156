import { millisecondsInDay, millisecondsInSecond } from "date-fns/constants";

import type { FailureCause } from "@/domain/syncSummary";

import type { ErrorCode } from "./apiTypes";

export const MAX_RETRY_AFTER_MS = millisecondsInDay;
const DEFAULT_RETRY_AFTER_SECONDS = 60;

interface ApiErrorDetails {
  /** Overrides the cause that follows from the status and the code. */
  failureCause?: FailureCause;
  code?: string;
  /** The `Retry-After` header. */
  retryAfter?: string;
}

export class ApiError extends Error {
  /** `status` is null if there was no response. */
  constructor(
    message: string,
    readonly status: number | null = null,
    private readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }

  get failureCause(): FailureCause {
    if (this.details.failureCause) return this.details.failureCause;
    if (this.status === null) return "unreachable";
    if (this.status === 408) return "timeout";
    if (this.status === 429) return "rateLimit";
    if (this.status === 401 || this.status >= 500) return "serverError";
    return this.hasCode("record_limit") ? "recordLimit" : "rejected";
  }

  /** The wait that a 429 response asks for; null for any other error. */
  get retryAfterMs(): number | null {
    if (this.status !== 429) return null;
    const seconds = Number(this.details.retryAfter);
    const delayMs = (seconds > 0 ? seconds : DEFAULT_RETRY_AFTER_SECONDS) * millisecondsInSecond;
    return Math.min(delayMs, MAX_RETRY_AFTER_MS);
  }

  hasCode(code: ErrorCode): boolean {
    return this.details.code === code;
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** A refusal concerns one request's content, so other requests can still succeed. */
export const REFUSAL_CAUSES: FailureCause[] = ["rejected", "recordLimit"];

/** Returns the refusal that `request` rejects with, or null. Other errors propagate. */
export async function catchRefusal(request: Promise<unknown>): Promise<ApiError | null> {
  try {
    await request;
    return null;
  } catch (error) {
    if (error instanceof ApiError && REFUSAL_CAUSES.includes(error.failureCause)) return error;
    throw error;
  }
}
