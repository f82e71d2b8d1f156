import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { SPACING } from "@/constants/layout";
import { ARCHIVE_REASON_LABELS, isPastPlant } from "@/domain/pastPlants";
import { ARCHIVE_REASONS, type ArchiveReason, type GardenPlant } from "@/domain/records";

import { ARCHIVE_ICONS } from "./archiveIcons";

const REASON_OPTIONS = ARCHIVE_REASONS.map((reason) => ({
  value: reason,
  label: ARCHIVE_REASON_LABELS[reason],
  icon: ARCHIVE_ICONS[reason],
}));

interface PlantRemovalProps {
  plant: GardenPlant;
  onArchive: (reason: ArchiveReason) => void;
  /** `onSuggestionAccepted` asks for the reason to archive the plant instead. */
  onDelete: (plant: GardenPlant, onSuggestionAccepted: () => void) => void;
}

/** The buttons that archive the plant and that delete it. */
export function PlantRemoval({ plant, onArchive, onDelete }: PlantRemovalProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openSheet = (): void => setIsSheetVisible(true);
  return (
    <View style={styles.actions}>
      {!isPastPlant(plant) && (
        <Button
          label="Move to past plants"
          icon="archive-outline"
          variant="secondary"
          onPress={openSheet}
        />
      )}
      <Button
        label="Delete plant"
        icon="trash-outline"
        variant="dangerText"
        onPress={() => onDelete(plant, openSheet)}
      />
      <OptionSheet
        title="What happened to it?"
        subtitle="A past plant keeps its history and photos, and is never due. You can move it back."
        options={REASON_OPTIONS}
        isVisible={isSheetVisible}
        onSelect={onArchive}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: "auto", paddingTop: SPACING.sm } });
