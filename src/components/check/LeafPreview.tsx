import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { LeafDiagram } from "@/components/ui/Illustration";
import { Photo } from "@/components/ui/Photo";
import { Touchable } from "@/components/ui/Touchable";
import { OVERLAY_COLORS } from "@/constants/colors";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/constants/layout";
import type { LeafIndex } from "@/domain/checkResult";
import { Severity } from "@/domain/severity";
import { usePhotoUri } from "@/hooks/device/usePhotoUri";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

import { EnlargedPhoto } from "./EnlargedPhoto";
import { LEAF_PROMPTS } from "./leafText";

interface LeafPreviewProps {
  leafIndex: LeafIndex;
  path: string | null;
  onRetake: () => void;
}

/** The leaf's whole photo, in the height that the severity chips leave free. */
export function LeafPreview({ leafIndex, path, onRetake }: LeafPreviewProps): ReactElement {
  const isCompact = useIsCompact();
  const uri = usePhotoUri(path);
  const [isEnlarged, setIsEnlarged] = useState(false);

  if (uri === null) {
    return (
      <Card style={styles.emptyCard}>
        {!isCompact && <LeafDiagram severity={Severity.Healthy} height={96} />}
        <View>
          <AppText variant="subheading" isCentered>
            {LEAF_PROMPTS[leafIndex]}
          </AppText>
          <AppText color="textSecondary" isCentered>
            This leaf has no photo
          </AppText>
        </View>
        <Button
          label="Add photo"
          icon="camera-outline"
          variant="secondary"
          size="small"
          onPress={onRetake}
        />
      </Card>
    );
  }
  const placeholder = <AppText style={styles.overlayText}>This photo is missing</AppText>;
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={`Enlarge the photo of leaf ${leafIndex}`}
        onPress={() => setIsEnlarged(true)}
        style={styles.container}
      >
        <Photo
          uri={uri}
          recyclingKey={`leaf${leafIndex}`}
          contentFit="contain"
          placeholder={placeholder}
          style={styles.photo}
        />
        <View style={[styles.control, styles.enlarge]}>
          <Icon name="expand-outline" color={OVERLAY_COLORS.text} size={20} />
        </View>
      </Touchable>
      <Touchable aria-label="Retake" onPress={onRetake} style={[styles.control, styles.retake]}>
        <Icon name="camera-outline" color={OVERLAY_COLORS.text} size={20} />
        {!isCompact && (
          <AppText variant="label" style={styles.overlayText}>
            Retake
          </AppText>
        )}
      </Touchable>
      <EnlargedPhoto
        leafIndex={leafIndex}
        path={path}
        placeholder={placeholder}
        isVisible={isEnlarged}
        onClose={() => setIsEnlarged(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  emptyCard: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.md },
  photo: {
    flexGrow: 1,
    minHeight: 160,
    borderRadius: RADII.summary,
    backgroundColor: OVERLAY_COLORS.background,
  },
  control: {
    position: "absolute",
    right: SPACING.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADII.pill,
    borderColor: OVERLAY_COLORS.track,
    backgroundColor: OVERLAY_COLORS.shade,
  },
  enlarge: { top: SPACING.sm },
  retake: { bottom: SPACING.sm },
  overlayText: { color: OVERLAY_COLORS.text },
});
