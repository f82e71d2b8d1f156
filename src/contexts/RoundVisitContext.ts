import { createContext, use } from "react";

/** Where the check on screen stands in its round. */
export interface RoundVisit {
  /** Counted from 1. */
  plantNumber: number;
  plantCount: number;
  /** Moves on to the next plant, and leaves the plant's draft as it is. */
  skipPlant: () => void;
  /** Returns to the garden. The round and the plant's draft can be resumed. */
  leaveRound: () => void;
}

export const RoundVisitContext = createContext<RoundVisit | null>(null);

/** Returns null in a single check. */
export function useRoundVisit(): RoundVisit | null {
  return use(RoundVisitContext);
}
