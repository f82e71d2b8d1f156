import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { SPACING } from "@/constants/layout";
import type { Check } from "@/domain/records";

export function CheckNoteCard({ check: { id, note } }: { check: Check }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="label" role="heading">
          Field note
        </AppText>
        <Button
          label={note === null ? "Add" : "Edit"}
          accessibilityLabel={note === null ? "Add note" : "Edit note"}
          icon={note === null ? "add" : "create-outline"}
          variant="text"
          size="small"
          onPress={() => navigation.navigate("CheckNoteForm", { checkId: id })}
        />
      </View>
      <AppText selectable color={note === null ? "textSecondary" : "text"}>
        {note ?? "Nothing written for this check."}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  titleRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
