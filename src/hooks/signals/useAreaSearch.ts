import { parseAreaInput, type TypedPosition } from "@/domain/areaInput";
import type { Town } from "@/domain/towns";

import { useTownSearch } from "../towns/townQueries";

export interface AreaSearch {
  towns: Town[];
  positions: TypedPosition[];
  message: string | null;
  /** Set while the town search has failed. */
  retry: (() => void) | null;
}

export function useAreaSearch(text: string): AreaSearch {
  const { townQuery, positions, message } = parseAreaInput(text);
  const {
    data: towns = [],
    isSuccess,
    isPlaceholderData,
    isError,
    refetch,
  } = useTownSearch(townQuery);
  // A text with a digit that reads as a geohash was not meant as a town.
  const isTownExpected = townQuery !== "" && !(positions.length > 0 && /\d/.test(townQuery));
  const isTownMissing = isTownExpected && isSuccess && !isPlaceholderData && towns.length === 0;
  const missingTownMessage = `No town matches “${townQuery}”. Check the spelling, or try a larger town nearby.`;
  return {
    towns: townQuery === "" ? [] : towns,
    positions,
    message: message ?? (isTownMissing ? missingTownMessage : null),
    retry: isError && isTownExpected ? () => void refetch() : null,
  };
}
