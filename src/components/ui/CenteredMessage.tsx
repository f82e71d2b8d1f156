import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { SPACING } from "@/constants/layout";

import { AppText } from "./AppText";

interface CenteredMessageProps {
  title: string;
  message: string;
  style?: StyleProp<ViewStyle>;
}

export function CenteredMessage({ title, message, style }: CenteredMessageProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
