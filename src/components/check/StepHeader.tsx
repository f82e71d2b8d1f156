import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SkipButton } from "@/components/round/SkipButton";
import { IconButton } from "@/components/ui/IconButton";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { OVERLAY_COLORS } from "@/constants/colors";
import { GUTTER, RADII, SPACING } from "@/constants/layout";
import { useRoundVisit } from "@/contexts/RoundVisitContext";
import { useTheme } from "@/contexts/ThemeContext";
import type { CheckDraft, LeafStep } from "@/domain/checkDraft";
import { LEAF_INDEXES } from "@/domain/checkResult";
import { canRevertStep } from "@/domain/draftEdits";
import type { NamedPlant } from "@/domain/plantLabel";

import { PlantCaption } from "./PlantCaption";
import { formatStepTitle } from "./leafText";

export interface LeafStepProps {
  draft: CheckDraft;
  step: LeafStep;
  plant: NamedPlant;
  onCancel: () => void;
}

interface StepHeaderProps extends LeafStepProps {
  variant?: "card" | "overlay";
}

/** Close and Back lead through `useStepBack`. In a round, `onCancel` skips the plant. */
export function StepHeader({
  draft,
  step,
  plant,
  onCancel,
  variant = "card",
}: StepHeaderProps): ReactElement {
  const { colors } = useTheme();
  const visit = useRoundVisit();
  const isOverlay = variant === "overlay";
  const [fillColor, trackColor] = isOverlay
    ? [OVERLAY_COLORS.text, OVERLAY_COLORS.track]
    : [colors.primary, colors.neutralContainer];
  const hasBack = canRevertStep(draft);

  function renderAction(): ReactElement | undefined {
    if (!hasBack) return visit ? <SkipButton variant={variant} onPress={onCancel} /> : undefined;
    // During a change, Back cancels it, and a Close beside it would be ambiguous.
    if (draft.change !== null) return undefined;
    return visit ? (
      <IconButton icon="close" label="Leave round" variant={variant} onPress={visit.leaveRound} />
    ) : (
      <IconButton icon="close" label="Cancel check" variant={variant} onPress={onCancel} />
    );
  }

  return (
    <View>
      <NavigationHeader
        title={formatStepTitle(draft)}
        subtitle={<PlantCaption plant={plant} style={isOverlay && styles.overlayText} />}
        variant={variant}
        leadingButton={hasBack ? "back" : "close"}
        action={renderAction()}
      />
      <View style={styles.progress}>
        {LEAF_INDEXES.map((index) => {
          const isFilled = draft.change ? index === step.leafIndex : index <= step.leafIndex;
          const backgroundColor = isFilled ? fillColor : trackColor;
          return <View key={index} style={[styles.segment, { backgroundColor }]} />;
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlayText: { color: OVERLAY_COLORS.textSecondary },
  progress: {
    flexDirection: "row",
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  segment: { flex: 1, height: 5, borderRadius: RADII.pill },
});
