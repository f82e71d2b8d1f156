import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { Icon } from "@/components/ui/Icon";
import { OFFLINE_MESSAGE } from "@/components/ui/OfflineBanner";
import { useIsOnline } from "@/hooks/device/useDeviceState";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { GardenScreen } from "@/screens/garden/GardenScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";
import { SignalsScreen } from "@/screens/signals/SignalsScreen";

import { TabBar } from "./TabBar";
import type { TabParamList } from "./paramLists";

const Tabs = createBottomTabNavigator<TabParamList>();

function createTabOptions(icon: "leaf" | "radio" | "settings"): BottomTabNavigationOptions {
  return {
    headerShown: false,
    tabBarIcon: ({ focused, color, size }) => (
      <Icon name={focused ? icon : `${icon}-outline`} color={color} size={size} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  // Each tab mounts its own OfflineBanner, and again after loading, so the banner would repeat this.
  useAnnouncement(useIsOnline() ? null : OFFLINE_MESSAGE);
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Garden" component={GardenScreen} options={createTabOptions("leaf")} />
      <Tabs.Screen name="Signals" component={SignalsScreen} options={createTabOptions("radio")} />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions("settings")}
      />
    </Tabs.Navigator>
  );
}
