import { useMutation, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useId } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useToday } from "@/contexts/TodayContext";
import { areLabelsEqual } from "@/domain/garden";
import { findUnfinishedRound, type Round, type UnfinishedRound } from "@/domain/round";
import type { RoundCheck } from "@/domain/roundSummary";

import { CHECKS_KEY, invalidateResources, JOURNAL_KEY, ROUND_KEY } from "../app/journalQueries";
import { useExclusiveMutation, type ExclusiveMutation } from "../app/useExclusiveMutation";
import { useGardenPlants } from "../garden/plantQueries";

export function useStoredRound(): UseQueryResult<Round | null> {
  return useQuery({ queryKey: ROUND_KEY, queryFn: useServices().rounds.getRound });
}

/** Returns the resumable round, unless `selectedLabel` is set and differs from the round's. */
export function useUnfinishedRound(selectedLabel: string | null): UnfinishedRound | null {
  const today = useToday();
  const round = findUnfinishedRound(
    useStoredRound().data ?? null,
    useGardenPlants().data ?? [],
    today,
  );
  const isSelected =
    selectedLabel === null || areLabelsEqual(selectedLabel, round?.locationLabel ?? "");
  return isSelected ? round : null;
}

/** Reads the round once per mount, so that its screen advances without waiting for a read. */
export function useInitialRound(): UseQueryResult<Round | null> {
  return useQuery({
    queryKey: [JOURNAL_KEY, "initialRound", useId()],
    queryFn: useServices().rounds.getRound,
    staleTime: "static",
    gcTime: 0,
  });
}

export function useRoundChecks(): UseQueryResult<RoundCheck[]> {
  return useQuery({
    queryKey: [...CHECKS_KEY, "round"],
    queryFn: useServices().rounds.listRoundChecks,
    gcTime: 0,
  });
}

/** Not exclusive: a repeated skip changes nothing, and the next plant's must not be dropped. */
export function useSkipVisits(): ExclusiveMutation<string[]>["mutate"] {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: ["skipVisits"],
    mutationFn: useServices().rounds.skipVisits,
    onSuccess: () => invalidateResources(queryClient, "round"),
    meta: { failureMessage: "Couldn't save your place in the round." },
  });
  return (plantIds, onSuccess) => mutate(plantIds, { onSuccess });
}

export function useReopenSkippedVisits(): ExclusiveMutation<void> {
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationKey: ["reopenSkippedVisits"],
    mutationFn: useServices().rounds.reopenSkippedVisits,
    onSuccess: () => invalidateResources(queryClient, "round"),
    meta: { failureMessage: "Couldn't go back to the skipped plants." },
  });
}

export function useDeleteRound(operation: "deleteRound" | "deleteUnusedRound"): () => void {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: [operation],
    mutationFn: useServices().rounds[operation],
    onSuccess: () => invalidateResources(queryClient, "round"),
    meta: { failureMessage: "Couldn't close the round." },
  }).mutate;
}
