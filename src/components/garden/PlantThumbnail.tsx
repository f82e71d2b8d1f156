import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Photo } from "@/components/ui/Photo";
import type { GardenPlant } from "@/domain/records";
import { getInitial } from "@/domain/text";
import { usePlantPicture } from "@/hooks/garden/usePlantPicture";

interface PlantThumbnailProps {
  plant: GardenPlant;
  size: number;
}

/** The plant's own photo, or its latest leaf, or its initial on its tint. */
export function PlantThumbnail({ plant, size }: PlantThumbnailProps): ReactElement {
  const { uri, tint, handleError } = usePlantPicture(plant);
  const fontSize = size * 0.42;
  return (
    <Photo
      uri={uri}
      onError={handleError}
      placeholder={
        <AppText
          aria-hidden
          variant="heading"
          maxFontSizeMultiplier={1}
          style={{ color: tint.text, fontSize, lineHeight: fontSize * 1.3 }}
        >
          {getInitial(plant.name)}
        </AppText>
      }
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.26,
        backgroundColor: tint.background,
      }}
    />
  );
}
