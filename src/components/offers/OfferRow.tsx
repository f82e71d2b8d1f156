import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { SPACING } from "@/constants/layout";

interface OfferRowProps extends ComponentProps<typeof ListRow> {
  onDismiss: () => void;
}

export function OfferRow({ onDismiss, ...rowProps }: OfferRowProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ListRow {...rowProps} />
      </View>
      <IconButton icon="close" label="No thanks" variant="plain" onPress={onDismiss} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: 0,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
  },
  row: { flex: 1 },
});
