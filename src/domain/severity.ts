export const Severity = { Healthy: 0, Watch: 1, Treat: 2, Critical: 3 } as const;
export type Severity = (typeof Severity)[keyof typeof Severity];

/** Every severity, in ascending order. */
export const SEVERITIES: readonly Severity[] = Object.values(Severity);

export const SEVERITY_LABELS: Record<Severity, string> = {
  [Severity.Healthy]: "Healthy",
  [Severity.Watch]: "Watch",
  [Severity.Treat]: "Treat",
  [Severity.Critical]: "Critical",
};

export type SeverityCounts = Record<Severity, number>;

/** Returns "5 Healthy, 2 Watch, 0 Treat, 1 Critical". */
export function formatSeverityCounts(counts: SeverityCounts): string {
  return SEVERITIES.map((severity) => `${counts[severity]} ${SEVERITY_LABELS[severity]}`).join(
    ", ",
  );
}
