import { ApiError } from "@/services/api/apiError";

/** Converts an `ApiError` to the outcome of a restore or an erase. Other errors are rethrown. */
export function getFailureOutcome(error: unknown): { type: "offline" | "serverError" } {
  if (!(error instanceof ApiError)) throw error;
  return { type: error.failureCause === "unreachable" ? "offline" : "serverError" };
}
