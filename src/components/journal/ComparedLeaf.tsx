import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { LeafDiagram } from "@/components/ui/Illustration";
import { Photo } from "@/components/ui/Photo";
import { SeverityBadge } from "@/components/ui/SeverityBadge";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { useToday } from "@/contexts/TodayContext";
import type { LeafIndex } from "@/domain/checkResult";
import { formatDay } from "@/domain/dates";
import { getLeafPhotoPath, getLeafSeverity } from "@/domain/journal";
import type { CheckWithPhotos } from "@/domain/records";
import { SEVERITY_LABELS } from "@/domain/severity";
import { capitalizeText } from "@/domain/text";
import { usePhotoUri } from "@/hooks/device/usePhotoUri";
import { useFontScale } from "@/hooks/ui/useFontScale";

const DIAGRAM_HEIGHT = 72;
/** The badge and its margins, at a font scale of 1. */
const BADGE_CLEARANCE = 36;

interface ComparedLeafProps {
  check: CheckWithPhotos;
  leafIndex: LeafIndex;
  isPrevious: boolean;
  /** Omit it to fit the frame to the placeholder. */
  aspectRatio?: number;
}

export function ComparedLeaf(props: ComparedLeafProps): ReactElement {
  const { check, leafIndex, isPrevious, aspectRatio } = props;
  const navigation = useNavigation();
  const backgroundColor = useTheme().colors.background;
  const paddingBottom = BADGE_CLEARANCE * useFontScale();
  const dayText = formatDay(check.checkedAt, useToday());
  const uri = usePhotoUri(getLeafPhotoPath(check, leafIndex));
  const severity = getLeafSeverity(check, leafIndex);
  const checkText = isPrevious ? `the previous check, ${dayText}` : "this check";

  return (
    <Touchable
      aria-label={`View leaf ${leafIndex} of ${checkText}, ${SEVERITY_LABELS[severity]}`}
      onPress={() => navigation.navigate("PhotoViewer", { checkId: check.id, leafIndex })}
      style={styles.leaf}
    >
      <View>
        <Photo
          uri={uri}
          recyclingKey={check.id}
          style={{ aspectRatio, backgroundColor }}
          placeholder={
            <View style={[styles.placeholder, { paddingBottom }]}>
              <LeafDiagram severity={severity} height={DIAGRAM_HEIGHT} />
              <AppText variant="caption" color="textSecondary" isCentered>
                No photo
              </AppText>
            </View>
          }
        />
        <View style={styles.badge}>
          <SeverityBadge severity={severity} />
        </View>
      </View>
      <AppText
        variant={isPrevious ? "caption" : "captionStrong"}
        color={isPrevious ? "textSecondary" : "text"}
        isCentered
      >
        {isPrevious ? capitalizeText(dayText) : "This check"}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  leaf: { flex: 1, gap: 6 },
  placeholder: { alignItems: "center", gap: SPACING.xs, paddingTop: SPACING.lg },
  badge: { position: "absolute", left: 6, right: 6, bottom: 6, alignItems: "flex-start" },
});
