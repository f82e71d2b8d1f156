import { Image, type ImageContentFit } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { RADII, TRANSITION_DURATION_MS } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";

interface PhotoProps {
  uri: string | null;
  /** Shown when there is no `uri`, or when its file is missing. */
  placeholder: ReactElement;
  /** Omit for a thumbnail inside a labelled control. */
  label?: string;
  /** Keep it constant to cross-fade from one `uri` to the next, with no blank frame. */
  recyclingKey?: string;
  contentFit?: ImageContentFit;
  /** Decodes the photo at its full resolution instead of the size of its frame. */
  isZoomable?: boolean;
  /** Receives the size of the photo in pixels. */
  onLoad?: (size: { width: number; height: number }) => void;
  /** Called when the file of `uri` is missing or unreadable. */
  onError?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Photo({
  uri,
  placeholder,
  label = "",
  recyclingKey,
  contentFit = "cover",
  isZoomable = false,
  onLoad,
  onError,
  style,
}: PhotoProps): ReactElement {
  const backgroundColor = useTheme().colors.primaryContainer;
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View style={[styles.frame, { backgroundColor }, style]}>
      {uri === null || uri === failedUri ? (
        placeholder
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={recyclingKey ?? uri}
          accessible={label !== ""}
          accessibilityLabel={label}
          contentFit={contentFit}
          allowDownscaling={!isZoomable}
          // A disk cache would keep copies of photos after they are deleted.
          cachePolicy="memory"
          transition={TRANSITION_DURATION_MS}
          onLoad={({ source: { width, height } }) => onLoad?.({ width, height })}
          onError={() => {
            setFailedUri(uri);
            onError?.();
          }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.thumbnail,
    overflow: "hidden",
  },
});
