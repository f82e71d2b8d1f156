import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { LeafDiagram } from "@/components/ui/Illustration";
import { Photo } from "@/components/ui/Photo";
import { Touchable } from "@/components/ui/Touchable";
import { OVERLAY_COLORS } from "@/constants/colors";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/constants/layout";
import type { LeafIndex } from "@/domain/checkResult";
import { Severity } from "@/domain/severity";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

import { LEAF_PROMPTS } from "./leafText";

interface LeafPreviewProps {
  leafIndex: LeafIndex;
  uri: string | null;
  onRetake: () => void;
}

/** The leaf's photo, in the height that the severity chips leave free. */
export function LeafPreview({ leafIndex, uri, onRetake }: LeafPreviewProps): ReactElement {
  const isCompact = useIsCompact();
  const actionLabel = uri === null ? "Add photo" : "Retake";
  const placeholder = (
    <View style={styles.placeholder}>
      {!isCompact && <LeafDiagram severity={Severity.Healthy} height={96} />}
      <AppText variant="label" color="onPrimaryContainer" isCentered>
        {uri === null ? LEAF_PROMPTS[leafIndex] : "This photo is missing"}
      </AppText>
    </View>
  );
  return (
    <View style={styles.container}>
      <Photo
        uri={uri}
        recyclingKey={`leaf${leafIndex}`}
        label={`Photo of leaf ${leafIndex}`}
        placeholder={placeholder}
        style={styles.photo}
      />
      <Touchable aria-label={actionLabel} onPress={onRetake} style={styles.action}>
        <Icon name="camera-outline" color={OVERLAY_COLORS.text} size={18} />
        <AppText variant="label" style={styles.actionLabel}>
          {actionLabel}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  photo: { flexGrow: 1, minHeight: 120, borderRadius: RADII.summary },
  placeholder: { alignItems: "center", gap: SPACING.md, padding: SPACING.lg, paddingBottom: 72 },
  action: {
    position: "absolute",
    right: SPACING.md,
    bottom: SPACING.md,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: OVERLAY_COLORS.shade,
  },
  actionLabel: { color: OVERLAY_COLORS.text },
});
