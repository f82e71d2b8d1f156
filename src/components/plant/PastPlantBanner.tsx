import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { useToday } from "@/contexts/TodayContext";
import { formatArchival } from "@/domain/pastPlants";
import type { Plant } from "@/domain/records";
import { useUnarchivePlant } from "@/hooks/garden/plantQueries";
import { usePressGuard } from "@/hooks/ui/usePressGuard";

import { ARCHIVE_ICONS } from "./archiveIcons";

/** Says when and why `plant` became a past plant. Renders nothing for a current one. */
export function PastPlantBanner({ plant }: { plant: Plant }): ReactElement | null {
  const title = formatArchival(plant, useToday());
  const { mutate: unarchivePlant, isPending } = useUnarchivePlant();
  // The journal moves up into the banner's space, under the second tap of a double tap.
  usePressGuard(plant.archiveReason);
  if (title === null || plant.archiveReason === null) return null;
  return (
    <ListGroup>
      <ListRow
        icon={ARCHIVE_ICONS[plant.archiveReason]}
        title={title}
        subtitle="In Past plants, and never due"
        accessory={
          <Button
            label="Move back"
            variant="text"
            size="small"
            isLoading={isPending}
            onPress={() => unarchivePlant(plant.id)}
          />
        }
      />
    </ListGroup>
  );
}
