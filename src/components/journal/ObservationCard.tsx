import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SymptomChips } from "@/components/symptoms/SymptomChips";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { SPACING } from "@/constants/layout";
import type { Check } from "@/domain/records";

/** The symptoms and the field note of `check`. */
export function ObservationCard({ check }: { check: Check }): ReactElement {
  const { id, symptoms, note } = check;
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      {symptoms.length > 0 && (
        <View style={styles.symptoms}>
          <SymptomChips symptoms={symptoms} />
        </View>
      )}
      <View style={styles.noteRow}>
        <AppText selectable color={note === null ? "textSecondary" : "text"} style={styles.note}>
          {note ?? "No field note"}
        </AppText>
        <Button
          label={note === null ? "Add" : "Edit"}
          accessibilityLabel={note === null ? "Add note" : "Edit note"}
          variant="text"
          size="small"
          onPress={() => navigation.navigate("CheckNoteForm", { checkId: id })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: SPACING.xs },
  symptoms: { paddingTop: 10 },
  noteRow: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.sm },
  note: { flex: 1, paddingVertical: 11 },
});
