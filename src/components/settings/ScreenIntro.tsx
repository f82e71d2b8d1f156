import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { IconName } from "@/components/ui/Icon";
import { LeafEmblem } from "@/components/ui/LeafEmblem";
import { SPACING } from "@/constants/layout";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

interface ScreenIntroProps {
  icon: IconName;
  title?: string;
  text: string;
}

/** A compact window leaves the emblem out, so that the main control stays in view. */
export function ScreenIntro({ icon, title, text }: ScreenIntroProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.intro}>
      {!isCompact && <LeafEmblem icon={icon} size={112} />}
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="heading" role="heading" isCentered={!isCompact}>
            {title}
          </AppText>
        )}
        <AppText color="textSecondary" isCentered={!isCompact}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: "center", gap: SPACING.lg, paddingVertical: SPACING.xs },
  text: { alignSelf: "stretch", gap: SPACING.xs },
});
