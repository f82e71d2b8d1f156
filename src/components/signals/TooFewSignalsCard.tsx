import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { SPACING } from "@/constants/layout";
import type { Area } from "@/domain/cells";
import { formatCenterPhrase } from "@/domain/regionText";
import { MIN_GROUP_SIZE } from "@/domain/regions";
import { useSetting } from "@/hooks/app/useSettings";

interface TooFewSignalsCardProps {
  area: Area;
  weekPhrase: string;
  onShare: () => void;
}

export function TooFewSignalsCard({
  area,
  weekPhrase,
  onShare,
}: TooFewSignalsCardProps): ReactElement {
  const isSharing = useSetting("shareSignals");
  return (
    <Card style={styles.card}>
      <AppText variant="subheading" role="heading">
        Too few signals to say
      </AppText>
      <AppText color="textSecondary">
        Fewer than {MIN_GROUP_SIZE} checks were shared in or next to {formatCenterPhrase(area)}{" "}
        {weekPhrase}. That doesn&apos;t mean that the plants there are well.
      </AppText>
      {!isSharing && (
        <Button
          label="Share anonymous signals"
          variant="secondary"
          onPress={onShare}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  button: { marginTop: SPACING.sm },
});
