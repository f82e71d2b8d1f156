import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { ErrorState } from "@/components/ui/ErrorState";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";

/** Stands in for a check until its `queries` have data, and offers Retry if one fails. */
export function LoadingStep({ queries }: { queries: UseQueryResult[] }): ReactElement {
  const failedQuery = queries.find((query) => query.isError);
  return (
    <ScrollScreen header={<NavigationHeader title="New check" leadingButton="close" />}>
      {failedQuery && (
        <ErrorState title="Couldn't start the check" onRetry={() => void failedQuery.refetch()} />
      )}
    </ScrollScreen>
  );
}
