import { calculateStatus, type LeafSeverities } from "@/domain/checkResult";
import type { HistoryCheck, LeafHistory } from "@/domain/leafHistory";
import { calculateTrend } from "@/domain/trend";

function buildCheck(checkedAt: number, leaves: LeafSeverities): HistoryCheck {
  const [leaf1, leaf2, leaf3] = leaves;
  return { checkedAt, leaf1, leaf2, leaf3, status: calculateStatus(leaves) };
}

/** Three Treat leaves at time 10, and at time 20 a low Treat, a middle Watch and a Healthy top. */
export function buildLeafHistory(overrides: Partial<LeafHistory> = {}): LeafHistory {
  const firstCheck = buildCheck(10, [2, 2, 2]);
  const latestCheck = buildCheck(20, [2, 1, 0]);
  return {
    checks: [firstCheck, latestCheck],
    latestCheck,
    trend: calculateTrend(firstCheck, latestCheck),
    treatmentTimes: [],
    checkedTreatment: null,
    ...overrides,
  };
}
