import { countRatedLeaves, type CheckDraft, type DraftLocation } from "./checkDraft";
import type { Timestamp } from "./records";

/** After a longer pause in a check, the phone may have moved. */
const MAX_IDLE_MS = 5 * 60_000;

function hasIdledSince(activityTime: Timestamp, time: Timestamp): boolean {
  return Math.abs(time - activityTime) > MAX_IDLE_MS;
}

export function requestLocation(draft: CheckDraft, time: Timestamp): CheckDraft {
  return { ...draft, location: { type: "pending" }, locationRequestedAt: time };
}

/** Ignores the result of a superseded request, and any result after the user's removal. */
export function applyLocation(
  draft: CheckDraft,
  location: DraftLocation,
  requestedAt: Timestamp,
): CheckDraft {
  const isCurrent = requestedAt === draft.locationRequestedAt && draft.location.type !== "removed";
  return isCurrent ? { ...draft, location } : draft;
}

/** Dates the check at a rating's `time`, and requests a new fix if the rating ends a pause. */
export function setRatingTime(draft: CheckDraft, time: Timestamp): CheckDraft {
  const datedDraft = { ...draft, checkedAt: time };
  const { type } = draft.location;
  const lastActivityTime = Math.max(draft.locationRequestedAt, draft.checkedAt);
  const isOutdated = type === "expired" || hasIdledSince(lastActivityTime, time);
  return isOutdated && type !== "removed" ? requestLocation(datedDraft, time) : datedDraft;
}

/** A fix requested long after the last rating could be of another location, so none is requested. */
export function resumeDraft(draft: CheckDraft, time: Timestamp): CheckDraft {
  if (countRatedLeaves(draft) === 0) return requestLocation(draft, time);
  const { type } = draft.location;
  if (type === "found" || type === "removed") return draft;
  return hasIdledSince(draft.checkedAt, time)
    ? { ...draft, location: { type: "expired" } }
    : requestLocation(draft, time);
}
