import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { UnavailableRecord } from "@/components/journal/UnavailableRecord";
import { PlantHeader } from "@/components/plant/PlantHeader";
import { PlantTabs } from "@/components/plant/PlantTabs";
import { Button } from "@/components/ui/Button";
import { Footer } from "@/components/ui/Footer";
import { usePlant } from "@/hooks/garden/plantQueries";
import { useCollapsibleHeader } from "@/hooks/journal/useCollapsibleHeader";
import type { RootScreenProps } from "@/navigation/paramLists";

export function PlantDetailScreen({
  route,
  navigation,
}: RootScreenProps<"PlantDetail">): ReactElement {
  const { plantId, savedCheckId } = route.params;
  const query = usePlant(plantId);
  const header = useCollapsibleHeader();
  const plant = query.data;
  if (!plant) return <UnavailableRecord noun="plant" query={query} />;

  return (
    <View style={styles.screen}>
      <PlantHeader plant={plant} header={header} />
      <PlantTabs plant={plant} savedCheckId={savedCheckId} header={header} />
      <Footer>
        <Button
          label="Start check"
          icon="camera"
          onPress={() => navigation.navigate("Check", { plantId })}
        />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
