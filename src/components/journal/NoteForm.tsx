import type { ReactElement, ReactNode } from "react";

import { PlantCaption } from "@/components/check/PlantCaption";
import { Button } from "@/components/ui/Button";
import { ErrorCard } from "@/components/ui/ErrorCard";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import type { NamedPlant } from "@/domain/plantLabel";

interface NoteFormProps {
  title: string;
  plant: NamedPlant | null | undefined;
  /** Set if the note's plant or check has been deleted, which leaves nothing to save to. */
  deletedNoun: "plant" | "check" | undefined;
  isSaving: boolean;
  onSave: () => void;
  children: ReactNode;
}

/** The screen around the fields of a field note or a care note. */
export function NoteForm({
  title,
  plant,
  deletedNoun,
  isSaving,
  onSave,
  children,
}: NoteFormProps): ReactElement {
  const subtitle = plant ? <PlantCaption plant={plant} /> : undefined;
  return (
    <ScrollScreen
      header={<NavigationHeader title={title} subtitle={subtitle} leadingButton="close" />}
      footer={
        <Button
          label="Save"
          isLoading={isSaving}
          isDisabled={deletedNoun !== undefined}
          onPress={onSave}
        />
      }
    >
      {deletedNoun !== undefined && (
        <ErrorCard
          title="Deleted on another phone"
          message={`The ${deletedNoun} is gone. Copy what you need.`}
        />
      )}
      {children}
    </ScrollScreen>
  );
}
