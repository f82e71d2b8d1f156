import { useNavigation } from "@react-navigation/native";
import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CareNoteRow } from "@/components/journal/CareNoteRow";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ErrorCard } from "@/components/ui/ErrorCard";
import { Footnote } from "@/components/ui/Footnote";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { Skeleton } from "@/components/ui/Skeleton";
import { GUTTER, SPACING } from "@/constants/layout";
import { DISCLAIMER } from "@/domain/carePlan";
import { isPastPlant } from "@/domain/pastPlants";
import type { CareNote, GardenPlant } from "@/domain/records";
import { useCareNotes } from "@/hooks/journal/careNoteQueries";
import type { ScrollHandler } from "@/hooks/journal/useCollapsibleHeader";

import { GuidanceCard, NoGuidanceCard } from "./GuidanceCard";
import { PastPlantBanner } from "./PastPlantBanner";
import { SymptomSection } from "./SymptomSection";

const renderCareNote: ListRenderItem<CareNote> = ({ item }) => <CareNoteRow careNote={item} />;

interface CarePlanTabProps {
  plant: GardenPlant;
  onScroll: ScrollHandler;
}

export function CarePlanTab({ plant, onScroll }: CarePlanTabProps): ReactElement {
  const navigation = useNavigation();
  const { data: careNotes, status, refetch } = useCareNotes(plant.id);

  const listHeader = (
    <View style={styles.header}>
      <PastPlantBanner plant={plant} />
      {plant.latestCheck ? (
        <GuidanceCard check={plant.latestCheck} hasNextCheck={!isPastPlant(plant)} />
      ) : (
        <NoGuidanceCard />
      )}
      <Footnote text={DISCLAIMER} />
      {plant.latestCheck && <SymptomSection check={plant.latestCheck} />}
      <View style={styles.notesHeading}>
        <AppText variant="subheading" role="heading">
          Care notes
        </AppText>
        <Button
          label="Add note"
          icon="add"
          variant="text"
          size="small"
          onPress={() => navigation.navigate("CareNoteForm", { plantId: plant.id })}
        />
      </View>
      {status === "error" && (
        <View style={styles.error}>
          <ErrorCard title="Couldn't load your notes" onRetry={() => void refetch()} />
        </View>
      )}
    </View>
  );
  const emptyContent = {
    pending: <Skeleton label="Loading care notes" heights={[68, 68]} />,
    error: null,
    success: (
      <ListGroup>
        <ListRow
          icon="document-text-outline"
          title="No notes yet"
          subtitle="Watering, feeding, what you tried"
        />
      </ListGroup>
    ),
  }[status];

  return (
    <FlashList
      data={careNotes}
      renderItem={renderCareNote}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={emptyContent}
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={onScroll}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
  header: { gap: SPACING.md },
  error: { marginTop: -SPACING.md, marginBottom: 10 },
  notesHeading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginTop: -SPACING.sm,
  },
});
