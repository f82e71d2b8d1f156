import {
  createMaterialTopTabNavigator,
  type MaterialTopTabNavigationOptions,
} from "@react-navigation/material-top-tabs";
import type { ReactElement } from "react";

import { JournalTab } from "@/components/journal/JournalTab";
import { AppText } from "@/components/ui/AppText";
import { useTheme } from "@/contexts/ThemeContext";
import type { GardenPlant } from "@/domain/records";
import type { CollapsibleHeader } from "@/hooks/journal/useCollapsibleHeader";
import type { PlantTabParamList } from "@/navigation/paramLists";

import { CarePlanTab } from "./CarePlanTab";

const Tabs = createMaterialTopTabNavigator<PlantTabParamList>();

function createTabOptions(label: string): MaterialTopTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarLabel: ({ focused }) => (
      <AppText variant="label" color={focused ? "primary" : "textSecondary"} numberOfLines={1}>
        {label}
      </AppText>
    ),
  };
}

interface PlantTabsProps {
  plant: GardenPlant;
  savedCheckId: string | undefined;
  header: CollapsibleHeader;
}

export function PlantTabs({ plant, savedCheckId, header }: PlantTabsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenListeners={{ focus: header.expandHeader }}
      screenOptions={{
        tabBarStyle: { borderBottomWidth: 1, borderColor: colors.border, elevation: 0 },
        tabBarIndicatorStyle: { height: 3 },
      }}
    >
      <Tabs.Screen name="Journal" options={createTabOptions("Journal")}>
        {() => (
          <JournalTab plant={plant} savedCheckId={savedCheckId} onScroll={header.handleScroll} />
        )}
      </Tabs.Screen>
      <Tabs.Screen name="CarePlan" options={createTabOptions("Care plan")}>
        {() => <CarePlanTab plant={plant} onScroll={header.handleScroll} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}
