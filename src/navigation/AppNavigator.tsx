import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { useTheme } from "@/contexts/ThemeContext";
import { useReminderPresses } from "@/hooks/reminders/useReminderPresses";
import { BackupScreen } from "@/screens/backup/BackupScreen";
import { OpenBackupScreen } from "@/screens/backup/OpenBackupScreen";
import { CheckScreen } from "@/screens/check/CheckScreen";
import { CheckDetailScreen } from "@/screens/journal/CheckDetailScreen";
import { CheckNoteFormScreen } from "@/screens/journal/CheckNoteFormScreen";
import { PhotoViewerScreen } from "@/screens/journal/PhotoViewerScreen";
import { CareNoteFormScreen } from "@/screens/plant/CareNoteFormScreen";
import { PlantDetailScreen } from "@/screens/plant/PlantDetailScreen";
import { PlantFormScreen } from "@/screens/plant/PlantFormScreen";
import { RoundScreen } from "@/screens/round/RoundScreen";
import { AboutScreen } from "@/screens/settings/AboutScreen";
import { FontLicenseScreen } from "@/screens/settings/FontLicenseScreen";
import { PrivacyScreen } from "@/screens/settings/PrivacyScreen";
import { RecoveryCodeScreen } from "@/screens/settings/RecoveryCodeScreen";
import { RestoreJournalScreen } from "@/screens/settings/RestoreJournalScreen";
import { SignalsAreaScreen } from "@/screens/signals/SignalsAreaScreen";

import { StackLayout } from "./StackLayout";
import { TabNavigator } from "./TabNavigator";
import type { RootStackParamList } from "./paramLists";

const Stack = createNativeStackNavigator<RootStackParamList>();

type RootStack = typeof Stack;

// Types useNavigation() throughout the app.
declare module "@react-navigation/native" {
  interface RootNavigator extends RootStack {}
}

// The iOS back swipe would compete with the swipe between photos.
const PHOTO_VIEWER_OPTIONS = { animation: "fade", gestureEnabled: false } as const;
const SLIDE_UP_OPTIONS = { animation: "slide_from_bottom" } as const;
// On iOS 26 the back swipe starts anywhere, and a guarded screen acts on it as soon as it starts.
const CHECK_OPTIONS = { ...SLIDE_UP_OPTIONS, fullScreenGestureEnabled: false } as const;

/**
 * Every screen is pushed as a card. On iOS, a screen presented as a native modal would cover the
 * toast and prevent the confirmation dialog from opening.
 */
export function AppNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  const navigationRef = useNavigationContainerRef();
  useReminderPresses(() =>
    navigationRef.navigate(
      "Tabs",
      { screen: "Garden", params: { filter: { type: "due" } } },
      { pop: true },
    ),
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, ...colors } }}
    >
      <Stack.Navigator
        layout={(props) => <StackLayout {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="PlantDetail" component={PlantDetailScreen} />
        <Stack.Screen name="CheckDetail" component={CheckDetailScreen} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={PHOTO_VIEWER_OPTIONS}
        />
        <Stack.Screen
          name="CareNoteForm"
          component={CareNoteFormScreen}
          options={SLIDE_UP_OPTIONS}
        />
        <Stack.Screen
          name="CheckNoteForm"
          component={CheckNoteFormScreen}
          options={SLIDE_UP_OPTIONS}
        />
        <Stack.Screen name="Check" component={CheckScreen} options={CHECK_OPTIONS} />
        <Stack.Screen name="Round" component={RoundScreen} options={CHECK_OPTIONS} />
        <Stack.Screen name="PlantForm" component={PlantFormScreen} options={SLIDE_UP_OPTIONS} />
        <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="OpenBackup" component={OpenBackupScreen} />
        <Stack.Screen name="RestoreJournal" component={RestoreJournalScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="FontLicense" component={FontLicenseScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="SignalsArea" component={SignalsAreaScreen} options={SLIDE_UP_OPTIONS} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
