import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { LeafEmblem } from "@/components/ui/LeafEmblem";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Skeleton } from "@/components/ui/Skeleton";
import { capitalizeText } from "@/domain/text";

interface UnavailableRecordProps {
  noun: "plant" | "check";
  /** A query without a record: it is loading, has failed, or found that the record is deleted. */
  query: UseQueryResult<unknown>;
}

export function UnavailableRecord({ noun, query }: UnavailableRecordProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<NavigationHeader title={capitalizeText(noun)} />}>
      {query.isPending && <Skeleton label={`Loading the ${noun}`} heights={[140, 170, 180]} />}
      {query.isError && (
        <ErrorState title={`Couldn't load this ${noun}`} onRetry={() => void query.refetch()} />
      )}
      {query.isSuccess && (
        <EmptyState
          illustration={<LeafEmblem icon="trash" size={140} />}
          title={`This ${noun} has been deleted`}
          message="It was removed on another phone that shares your journal."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
