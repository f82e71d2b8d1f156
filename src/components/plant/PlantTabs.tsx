import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import type { ReactElement } from "react";

import { JournalTab } from "@/components/journal/JournalTab";
import type { GardenPlant } from "@/domain/records";
import type { CollapsibleHeader } from "@/hooks/journal/useCollapsibleHeader";
import type { PlantTabParamList } from "@/navigation/paramLists";

import { CarePlanTab } from "./CarePlanTab";
import { PlantTabBar } from "./PlantTabBar";

const Tabs = createMaterialTopTabNavigator<PlantTabParamList>();

interface PlantTabsProps {
  plant: GardenPlant;
  savedCheckId: string | undefined;
  header: CollapsibleHeader;
}

export function PlantTabs({ plant, savedCheckId, header }: PlantTabsProps): ReactElement {
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ lazy: true }}
      tabBar={(props) => <PlantTabBar {...props} />}
      // A tab whose content is too short to scroll could not expand the header by itself.
      screenListeners={{ state: header.expandHeader }}
    >
      <Tabs.Screen name="Journal">
        {() => (
          <JournalTab plant={plant} savedCheckId={savedCheckId} onScroll={header.handleScroll} />
        )}
      </Tabs.Screen>
      <Tabs.Screen name="CarePlan" options={{ title: "Care plan" }}>
        {() => <CarePlanTab plant={plant} onScroll={header.handleScroll} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}
