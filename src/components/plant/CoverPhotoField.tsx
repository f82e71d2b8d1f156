import type { ReactElement } from "react";
import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Photo } from "@/components/ui/Photo";
import { RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import type { CoverPhotoControl } from "@/hooks/garden/useCoverPhoto";
import { usePressGuard } from "@/hooks/ui/usePressGuard";

/** Both sources are buttons, because iOS cannot present its picker while a sheet is closing. */
export function CoverPhotoField({ photo }: { photo: CoverPhotoControl }): ReactElement {
  const { colors } = useTheme();
  const { uri, isLoading, pickPhoto, removePhoto } = photo;
  usePressGuard(uri === null ? null : "photo");
  const buttonProps = {
    isDisabled: isLoading,
    ...(uri === null ? { color: colors.primary } : ({ variant: "overlay" } as const)),
  };
  const sourceButtons = (
    <>
      <IconButton
        icon="camera"
        label="Take a photo"
        onPress={() => pickPhoto("camera")}
        {...buttonProps}
      />
      <IconButton
        icon="images"
        label="Choose from your library"
        onPress={() => pickPhoto("library")}
        {...buttonProps}
      />
    </>
  );

  if (uri === null) {
    return (
      <View style={[styles.emptyField, { backgroundColor: colors.primaryContainer }]}>
        {/* The whole tile is a larger target for the camera button. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => pickPhoto("camera")}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.buttons}>{sourceButtons}</View>
        <View style={styles.caption}>
          {isLoading && <ActivityIndicator aria-hidden color={colors.onPrimaryContainer} />}
          <AppText variant="label" color="onPrimaryContainer" isCentered>
            Add a photo of the plant
          </AppText>
        </View>
      </View>
    );
  }
  return (
    <View>
      <Photo
        uri={uri}
        label="Photo of the plant"
        placeholder={
          <AppText color="textSecondary">This photo is no longer on your phone.</AppText>
        }
        style={styles.photo}
      />
      <View style={[styles.buttons, styles.overlayButtons]}>
        {sourceButtons}
        <IconButton icon="trash" label="Remove the photo" onPress={removePhoto} {...buttonProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  emptyField: {
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    minHeight: 124,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  caption: { flexDirection: "row", gap: SPACING.sm, maxWidth: "100%", pointerEvents: "none" },
  photo: { height: 148, borderRadius: RADII.card },
  buttons: { flexDirection: "row", gap: SPACING.md },
  overlayButtons: { position: "absolute", right: SPACING.sm, bottom: SPACING.sm, gap: SPACING.sm },
});
