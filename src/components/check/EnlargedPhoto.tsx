import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ZoomablePhoto } from "@/components/journal/ZoomablePhoto";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { ModalBackdrop } from "@/components/ui/ModalBackdrop";
import { OVERLAY_COLORS } from "@/constants/colors";
import { GUTTER, MIN_TARGET_SIZE, SPACING } from "@/constants/layout";
import type { LeafIndex } from "@/domain/checkResult";

interface EnlargedPhotoProps {
  leafIndex: LeafIndex;
  path: string | null;
  placeholder: ReactElement;
  isVisible: boolean;
  onClose: () => void;
}

export function EnlargedPhoto({
  leafIndex,
  isVisible,
  onClose,
  ...photoProps
}: EnlargedPhotoProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <ModalBackdrop
      isVisible={isVisible}
      onClose={onClose}
      style={[styles.backdrop, { paddingTop: top }]}
    >
      <StatusBar style="light" />
      <View style={styles.header}>
        <IconButton icon="close" label="Close photo" variant="overlay" onPress={onClose} />
        <AppText variant="subheading" role="heading" isCentered style={styles.title}>
          Leaf {leafIndex}
        </AppText>
      </View>
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <ZoomablePhoto {...photoProps} label={`Photo of leaf ${leafIndex}`} />
      </GestureHandlerRootView>
    </ModalBackdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: OVERLAY_COLORS.background },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1, marginRight: MIN_TARGET_SIZE, color: OVERLAY_COLORS.text },
});
